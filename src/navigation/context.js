import { createContext } from 'react';

/** The list of areas.js, for a screen that is in that list and so can't import it. */
export const ScreensContext = createContext([]);
