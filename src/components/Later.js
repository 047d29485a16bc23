import { useDeferredValue } from 'react';

/** For the lower part of a page. It is drawn, and redrawn, once the top has answered the tap. */
export const Later = ({ children }) => useDeferredValue(children, null);
