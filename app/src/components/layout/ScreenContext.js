import { createContext } from 'react';

/** What the navigation shell lends to the screen inside it: `{ isFocused, onBack, onTitle, strip }`. */
export const ScreenContext = createContext({ isFocused: true });
