import type { ComponentProps, ReactNode } from 'react';
import { colors } from '../../theme';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';

type Action = ComponentProps<typeof Button>;

interface Props {
  header: ReactNode;
  heading: string;
  intro?: string;
  action: Action;
  otherAction?: Action;
  children: ReactNode;
}

/** A step of pairing that asks for something. */
export function StepForm({ header, heading, intro, action, otherAction, children }: Props) {
  const footer = (
    <>
      <Button {...action} />
      {otherAction && <Button kind="quiet" {...otherAction} />}
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <Text role="heading" aria-level={2} variant="lead" weight="bold">
        {heading}
      </Text>
      {intro !== undefined && <Text color={colors.secondary}>{intro}</Text>}
      {children}
    </Page>
  );
}
