import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWatched } from '../../hooks/useWatched.js';
import { bannersDismissed } from '../../store/banners.js';
import { notificationsApi } from '../../store/notificationsApi.js';
import { isPartial, useUnread } from './useUnread.js';

/** Marks a record's notifications as read while its screen is being looked at. With none it asks nothing. */
export function useSeen(recordId) {
  const dispatch = useDispatch();
  const { unreadCount, recordIds, newest } = useUnread();
  const isWatched = useWatched();
  const online = useSelector((state) => state.status.online);

  const due = recordId && isWatched && online && (recordIds.includes(recordId) || isPartial(unreadCount));
  const latestId = newest.find((notification) => notification.recordId === recordId)?.id;

  useLayoutEffect(() => {
    if (!due) return;
    dispatch(bannersDismissed(recordId));
    dispatch(notificationsApi.readNotifications.initiate({ recordId }, { track: false }));
  }, [dispatch, due, recordId, latestId]);
}
