import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { Appearance, DeviceEventEmitter, Dimensions, Linking, Modal, Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { company, launch, sees, seesHeading, server, signIn, tap, type } from './support/phone.js';

test('a first start is in the first of the phone’s languages that Cadran speaks', async () => {
  getLocales.mockReturnValueOnce(['br', 'fr', 'en'].map((languageCode) => ({ languageCode })));
  launch();
  await seesHeading('Bienvenue');
});

test('a link opens its screen while the app is running', async () => {
  await signIn(company.manager);
  const [, follow] = Linking.addEventListener.mock.lastCall;
  act(() => follow({ url: 'cadran://team/missed' }));
  await seesHeading('Missed clock-outs');
  await sees(company.report.name);
});

test('a link that leads nowhere says so, and one to a record in a text opens it', async () => {
  const body = `${server.url}/app/${company.screens.Task}`;
  const { id } = await company.admin.api.post('/articles', { title: 'Lobby', category: 'Sites', body });
  await signIn(company.admin);
  launch('tasks/%E0%A4%A');
  await sees('Nothing at this address');
  launch(`articles/${id}`);
  fireEvent.press(await screen.findByRole('link'));
  await sees('Hang the chandelier');
});

test('a link to a screen that the role lacks shows nothing of it', async () => {
  await signIn(company.report);
  launch(company.screens.Members);
  await sees('Your role does not include this screen.');
});

test('a list in a dialog picks a person for the form beneath', async () => {
  await signIn(company.admin);
  launch(company.screens.NewMember);
  await tap('Reports to (optional)');
  fireEvent.press(await screen.findByRole('checkbox', { name: company.manager.name }));
  await screen.findByRole('button', { name: `Reports to (optional) · ${company.manager.name}` });
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
});

test('the folder tree leads back to the top of Files', async () => {
  await signIn(company.admin);
  launch(company.screens.Folder);
  await tap('Folders');
  await tap('All files');
  await seesHeading('Files');
});

test('the keyboard and the system’s dialogs take the theme that the member chose', async () => {
  const told = jest.spyOn(Appearance, 'setColorScheme');
  await signIn(company.report);
  launch(company.screens.Settings);
  for (const [name, scheme] of Object.entries({ Dark: 'dark', System: 'unspecified' })) {
    fireEvent.press(await screen.findByRole('radio', { name }));
    await waitFor(() => expect(told).toHaveBeenLastCalledWith(scheme));
  }
});

test('a toast shows above the keyboard', async () => {
  await signIn(company.report);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } }));
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});

test('turning a tablet brings the rail beside the screen, which keeps its field', async () => {
  const upright = Dimensions.get('window');
  const turn = (window) => act(() => Dimensions.set({ window, screen: window }));
  await signIn(company.report);
  launch(company.screens.Password);
  await type('Current password', 'never kept as a draft');
  try {
    turn({ ...upright, width: 1180, height: 820 });
    expect(screen.getByLabelText('Current password')).toHaveDisplayValue('never kept as a draft');
    await tap('Tickets');
    await seesHeading('Tickets');
    await tap('Files');
    await sees('All files');
  } finally {
    turn(upright);
  }
});

if (Platform.OS === 'android') {
  /** Android gives the press to a dialog's own window if there is one. */
  function pressBack() {
    const dialog = screen.UNSAFE_queryByType(Modal);
    act(() => void (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  }

  test('Back closes a dialog, then leaves a linked screen for its parent, and keeps the draft', async () => {
    await signIn(company.report);
    launch(company.screens.ShiftChange);
    await type('Reason', 'Dentist');
    await tap('Cancel');
    await sees('Discard your changes?');

    pressBack();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    await seesHeading('Shift change');
    pressBack();
    await seesHeading('Attendance');

    launch(company.screens.ShiftChange);
    await waitFor(() => expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Dentist'));
  });
}
