import type { ReactNode } from 'react';

export interface InertProps {
  when: boolean;
  children: ReactNode;
}

/** A phone's pager already keeps the tabs that are out of view from the screen reader. */
export const Inert = ({ children }: InertProps) => children;
