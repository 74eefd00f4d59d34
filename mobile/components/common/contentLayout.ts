import { createContext } from 'react';

export const WIDTH_CLASSES = {
  narrow: 'w-full max-w-[680px] self-center px-5',
  regular: 'w-full max-w-[960px] self-center px-5',
  full: 'w-full px-5',
};

export type ContentWidth = keyof typeof WIDTH_CLASSES;

/** Tells a list how its screen or sheet positions content. */
export const ContentLayoutContext = createContext<{
  width: ContentWidth;
  bottomPadding: number;
}>({ width: 'full', bottomPadding: 0 });
