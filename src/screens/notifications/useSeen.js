import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { bannersDismissed } from '../../store/banners.js';
import { notificationsApi } from '../../store/notificationsApi.js';
import { isPartial, useUnread } from './useUnread.js';

function onAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInFront = () => AppState.currentState !== 'background';

/** Marks a record's notifications as read while its screen is being looked at. With none it asks nothing. */
export function useSeen(recordId) {
  const dispatch = useDispatch();
  const { unreadCount, recordIds, newest } = useUnread();
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(onAppState, isInFront);
  const online = useSelector((state) => state.status.online);

  const due =
    recordId && focused && inFront && online && (recordIds.includes(recordId) || isPartial(unreadCount));
  const latestId = newest.find((notification) => notification.recordId === recordId)?.id;

  useLayoutEffect(() => {
    if (!due) return;
    dispatch(bannersDismissed(recordId));
    dispatch(notificationsApi.readNotifications.initiate({ recordId }, { track: false }));
  }, [dispatch, due, recordId, latestId]);
}
