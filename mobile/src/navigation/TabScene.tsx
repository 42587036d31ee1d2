import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { InView } from '../store/inView';
import { Inert } from './Inert';

interface Props {
  /** A swipe shows the neighbouring tabs before it chooses one. */
  swiping: boolean;
  children: ReactNode;
}

export function TabScene({ swiping, children }: Props) {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <InView value={chosen || swiping}>
      <Inert when={!chosen}>{children}</Inert>
    </InView>
  );
}
