import { useNavigationState, useRoute } from '@react-navigation/native';
import type { CSSProperties, ReactNode } from 'react';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** A tab that is out of view stays in the page, where the Tab key would otherwise wander into it. */
export function TabScene({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const shown = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <div inert={!shown} style={FILL}>
      {children}
    </div>
  );
}
