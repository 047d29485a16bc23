import { LIMITS } from '@cadran/common/limits.js';
import { useData } from '../../hooks/useData.js';
import { homeApi } from '../../store/homeApi.js';

const NONE = { unreadCount: 0, recordIds: [], newest: [] };

/** What Home's reply says is unread. */
export const useUnread = () => useData(homeApi.home).data?.notifications ?? NONE;

/** Whether the server stopped counting. */
export const isPartial = (count) => count === LIMITS.badgeCount;

export const badgeText = (count) => (count >= LIMITS.badgeCount ? `${LIMITS.badgeCount - 1}+` : count);
