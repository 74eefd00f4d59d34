import { createContext } from 'react';

/** Selects a `<Screen>`'s header: a large title, a back button, or the detail pane of a split view. */
export const ScreenKindContext = createContext<'root' | 'page' | 'pane'>(
  'page',
);
