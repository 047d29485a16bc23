import { SignInScreen } from './SignInScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';
import { WorkspaceScreen } from './WorkspaceScreen.js';

/** The first of these that is due is the only screen there is. */
export const ENTRY_STEPS = [
  {
    name: 'Workspace',
    path: 'workspace',
    getComponent: () => WorkspaceScreen,
    isDue: (session) => !session.workspace && !session.codeRequest,
  },
  { name: 'SignIn', path: 'sign-in', getComponent: () => SignInScreen, isDue: (session) => !session.me },
  {
    name: 'Welcome',
    path: 'welcome',
    getComponent: () => WelcomeScreen,
    isDue: (session) => session.offerPassword,
  },
];
