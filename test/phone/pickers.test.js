import { dateIn, instantAt, timeIn } from '@cadran/common/time.js';
import NativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { company, launch, outside, seesHeading, signIn, tap, type } from './support/phone.js';

/** Picks `{ date }` or `{ time }` as the system's picker would, and gives what it showed on opening. */
async function pick(label, choice, systemZone) {
  const [mode] = Object.keys(choice);
  let shown;

  function turn(instant, zone = systemZone) {
    shown = { date: dateIn(instant, zone), time: timeIn(instant, zone) };
    const { date, time } = { ...shown, ...choice };
    return instantAt(date, time, zone).getTime();
  }

  if (Platform.OS === 'ios') {
    await tap(label);
    const wheel = screen.UNSAFE_getByType('RNDateTimePicker');
    fireEvent(wheel, 'change', {
      nativeEvent: { timestamp: turn(wheel.props.date, wheel.props.timeZoneName) },
    });
    await tap('Done');
  } else {
    (mode === 'date' ? NativeDatePicker : NativeTimePicker).open.mockImplementation(async (options) => ({
      action: `${mode}SetAction`,
      timestamp: turn(options.value, options.timeZoneName),
    }));
    await tap(label);
  }
  await screen.findByRole('button', { name: label, value: { text: choice.time ?? /2037/ } });
  return waitFor(() => shown[mode]);
}

// JavaScript may go on in the zone that the app started in, while the system has moved to another.
test.each([
  ['Pacific/Kiritimati', 'Pacific/Kiritimati'],
  ['Pacific/Pago_Pago', 'Pacific/Pago_Pago'],
  ['America/St_Johns', 'America/St_Johns'],
  ['Pacific/Pago_Pago', 'Pacific/Auckland'],
])('what is picked is what is asked for, on a phone started in %s and now in %s', async (started, zone) => {
  outside.setDeviceZone(started);
  const { api } = await signIn(await company.hire());
  launch(company.screens.ShiftChange);

  // St John's has no 02:30 on this day.
  await pick('Date', { date: '2037-03-08' }, zone);
  await pick('Start time', { time: '02:30' }, zone);
  await pick('End time', { time: '00:00' }, zone);
  expect(await pick('End time', { time: '23:59' }, zone)).toBe('00:00');
  expect(await pick('Date', { date: '2037-03-08' }, zone)).toBe('2037-03-08');
  expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({ text: /^Sunday 8 March/ });

  await type('Reason', 'Stocktaking');
  await tap('Send request');
  await seesHeading('My requests');
  const { items } = await api.get('/shift-changes');
  expect(items).toMatchObject([{ date: '2037-03-08', newStart: '02:30', newEnd: '23:59' }]);
});
