import { shallowEqual, useSelector } from 'react-redux';

/** The items of the outbox that pass a test. A change to any other renders nothing. */
export const useOutbox = (isWanted) => useSelector((state) => state.outbox.filter(isWanted), shallowEqual);
