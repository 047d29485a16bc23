import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fetchPage } from '../../store/chat/taps.js';

/**
 * `fetch(before, again?)` gets a page of a conversation's history, and gives whether it came. Meanwhile it
 * `isLoading`. After a failure there is an `error` and its `retry`, which is `again` if that was given.
 */
export function usePages(id) {
  const dispatch = useDispatch();
  const online = useSelector((state) => state.status.online);
  const [state, setState] = useState({});

  const fetch = useCallback(
    async (before, again) => {
      setState({ isLoading: true });
      const error = await dispatch(fetchPage(id, before))?.catch((failure) => failure);
      setState({ error, before, again });
      return !error;
    },
    [dispatch, id],
  );

  // With the network back, the list asks again for the page that it is at. Nobody is moved unasked.
  if (online && state.error?.code === 'unreachable' && !state.again) setState({});
  return { ...state, fetch, retry: state.again ?? (() => fetch(state.before)) };
}
