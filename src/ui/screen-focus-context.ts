import { createContext } from 'react';

/** Whether the enclosing screen is the one on top. Unlike `useIsFocused`, it also works outside a navigator. */
export const ScreenFocusContext = createContext(true);
