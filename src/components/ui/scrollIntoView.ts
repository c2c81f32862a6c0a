import { createContext } from 'react';
import type { ViewInstance } from 'react-native';

/** Scrolls the enclosing `ScrollScreen` to a view. Null outside of one. */
export const ScrollIntoViewContext = createContext<((view: ViewInstance | null) => void) | null>(
  null,
);
