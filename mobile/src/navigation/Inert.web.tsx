import type { CSSProperties } from 'react';
import type { InertProps } from './Inert';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** A tab that is out of view stays in the page, where the Tab key would otherwise wander into it. */
export function Inert({ when, children }: InertProps) {
  return (
    <div inert={when} style={FILL}>
      {children}
    </div>
  );
}
