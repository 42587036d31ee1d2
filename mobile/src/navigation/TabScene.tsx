import { Fragment, type ComponentType, type ReactNode } from 'react';

/** A phone's pager already keeps the tabs that are out of view from the screen reader. */
export const TabScene: ComponentType<{ children: ReactNode }> = Fragment;
