import { LEAVE_TYPES } from '@cadran/common/leave/days.js';
import { STATUSES } from '../../constants/statuses.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useT } from '../../hooks/useT.js';
import { dotted } from '../../utils/text.js';

export function useLeaveWords() {
  const t = useT();
  const format = useFormat();
  // Whoever sees only a member's attendance isn't told the type.
  const typeOf = ({ type }) => t(type ? STATUSES.leave[type].label : 'leave.onLeave');
  const halfOf = ({ half }) => half && t(`leave.halves.${half}`);
  const partsOf = ({ type, half, afternoonType }) =>
    afternoonType
      ? [partsOf({ type, half: 'am' }), partsOf({ type: afternoonType, half: 'pm' })].join(', ')
      : dotted(typeOf({ type }), halfOf({ half }));

  return {
    typeOf,
    typeOptions: () => LEAVE_TYPES.map((value) => ({ value, label: t(`leave.shortTypes.${value}`) })),
    days: (days) => t('leave.days', { count: Math.abs(days), days: format.number(days) }),
    dates: ({ start, end, half }) =>
      start === end ? dotted(format.day(start), halfOf({ half })) : format.days(start, end),
    /** Why a working day is off, wholly or by half, if it is. */
    timeOff: ({ holiday, leave }) => holiday ?? (leave && partsOf(leave)),
  };
}
