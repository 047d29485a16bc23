import { screen, waitFor, within } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Awaiting } from '../../src/components/Awaiting.js';
import { EmptyState } from '../../src/components/EmptyState.js';
import { SCREENS } from '../../src/navigation/areas.js';
import { TABS } from '../../src/navigation/Tabs.js';
import { ENTRY_STEPS } from '../../src/screens/auth/navigation.js';
import { leaveAccount } from '../../src/store/account.js';
import { company, enterPassword, enterWorkspace, launch, seesHeading, signIn, tap } from './support/phone.js';

const MEMBER_SCREENS = [...TABS, ...SCREENS];
const RAW_VALUE = /\[missing|\[object|undefined|null|NaN|Invalid Date|\d{4}-\d\d-\d\d|[\da-f]{8}-[\da-f]{4}-/;

const componentOf = async ({ name, load, component }) => (load ? (await load())[`${name}Screen`] : component);

const isOneElement = (node) => node.type === 'View' && node.props.accessible;

// A screen reader takes an accessible view as a whole, so a control inside one is out of its reach.
const isSwallowed = ({ parent }) => Boolean(parent) && (isOneElement(parent) || isSwallowed(parent));
const isControl = (node) => node.type === 'TextInput' || isOneElement(node);

/** A refusal, a failure and a crash all show as an `EmptyState`. */
const showsContent = (component) =>
  waitFor(() => {
    const root = screen.UNSAFE_getByType(component);
    const page = within(root);
    expect(page.UNSAFE_queryAllByType(EmptyState).map(({ props }) => props.title)).toEqual([]);
    expect(page.UNSAFE_queryAllByType(Awaiting).length).toBe(0);
    expect(page.getAllByRole('heading')[0]).toHaveTextContent(/\w/);
    expect(page.queryAllByText(RAW_VALUE).map(({ props }) => props.children)).toEqual([]);
    expect(root.findAll(isControl).filter(isSwallowed).length).toBe(0);
  });

test('the showcase has an address for every screen', () => {
  expect(Object.keys(company.screens).sort()).toEqual(MEMBER_SCREENS.map(({ name }) => name).sort());
});

test.each(MEMBER_SCREENS)('$name opens by its address, and leaves with the sign-in', async (declared) => {
  await signIn(company.admin);
  launch(company.screens[declared.name]);
  await showsContent(await componentOf(declared));

  await screen.UNSAFE_getByType(Provider).props.store.dispatch(leaveAccount({ expired: true }));
  await seesHeading('Sign in');
});

test('a newcomer who opens a link is shown every step of the entry, and then that screen', async () => {
  const newcomer = {
    name: 'Nina Noël',
    role: 'employee',
    email: 'nina@example.com',
    password: 'a first one',
  };
  await company.admin.api.post('/members', newcomer);
  const waysPast = {
    Workspace: () => enterWorkspace(),
    SignIn: () => enterPassword(newcomer),
    Welcome: () => tap('Not now'),
  };
  expect(Object.keys(waysPast)).toEqual(ENTRY_STEPS.map(({ name }) => name));

  const settings = SCREENS.find(({ name }) => name === 'Settings');
  launch(settings.path);
  for (const { name, getComponent } of ENTRY_STEPS) {
    await showsContent(getComponent());
    await waysPast[name]();
  }
  await showsContent(await componentOf(settings));
});
