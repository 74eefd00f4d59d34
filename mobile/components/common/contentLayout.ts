import { createContext } from 'react';

export const WIDTH_CLASSES = {
  narrow: 'w-full max-w-[680px] self-center px-5',
  regular: 'w-full max-w-[1240px] self-center px-5',
  full: 'w-full px-5',
};

export type ContentWidth = keyof typeof WIDTH_CLASSES;

/** How a list's screen or sheet positions content. */
export const ContentLayoutContext = createContext<{
  width: ContentWidth;
  topPadding: number;
  bottomPadding: number;
}>({ width: 'full', topPadding: 0, bottomPadding: 0 });
