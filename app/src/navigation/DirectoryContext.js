import { createContext } from 'react';

/** `{ menuScreens, screenByRecordType }`. Screens read it from here, since the areas that declare it import them. */
export const DirectoryContext = createContext();
