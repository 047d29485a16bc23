import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useMay } from '../../hooks/useMe.js';
import { usePlatform } from '../../platform/context.js';
import { remindersChosen } from '../../store/preferences.js';
import { phoneSettingsVisited } from '../../store/reminders.js';

/** Whether reminders are `available` to this member on this device, whether they are `on`, and the `permission`. */
export function useReminders() {
  const dispatch = useDispatch();
  const may = useMay();
  const focused = useIsFocused();
  const { reminders: phone, onWake } = usePlatform();
  const on = useSelector((state) => state.preferences.reminders);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (!phone || !focused) return undefined;
    const look = () => phone.permission().then(setPermission);
    look();
    return onWake(look);
  }, [phone, focused, onWake]);

  /** Opens a prompt or a page of the system's, and gives the permission that the member comes back with. */
  async function visit(open) {
    await open();
    dispatch(phoneSettingsVisited());
    const answer = await phone.permission();
    setPermission(answer);
    return answer;
  }

  return {
    available: Boolean(phone) && may('attendance.edit'),
    on,
    permission,
    mayBeLate: phone?.mayBeLate,
    choose: (choice) => dispatch(remindersChosen(choice)),
    allow: () => visit(permission === 'askable' ? phone.ask : phone.openSettings),
    allowOnTime: () => visit(phone.openAlarmSettings),
  };
}
