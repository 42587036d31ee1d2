import { createContext } from 'react';

/**
 * False inside a tab that is out of view. Its data stays current but is not drawn, so that a report
 * redrawing the hidden Status tab does not hold up the answer to a tap on Control.
 */
export const InView = createContext(true);
