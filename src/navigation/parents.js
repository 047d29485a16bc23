import { StackActions } from '@react-navigation/native';
import { SCREENS } from './areas.js';
import { NOT_FOUND } from './NotFound.js';
import { TABS } from './Tabs.js';

const ALL = [...TABS, ...SCREENS, NOT_FOUND];

export const named = (name) => ALL.find((screen) => screen.name === name);

export const isTab = (name) => TABS.includes(named(name));

/** Of its `parents`, the menu that lists it and the screens above its address, the first that the member may open. */
export function parentOf(name, may) {
  const { parents = [], menu, path, need } = named(name);
  const listedIn = menu ? [menu.group === 'administration' ? 'Administration' : 'More'] : [];
  const above = ALL.filter((other) => path.startsWith(`${other.path}/`));
  const candidates = [
    ...[...parents, ...listedIn].map(named),
    ...above.sort((a, b) => b.path.length - a.path.length),
  ];
  return (may(need) && candidates.find((screen) => may(screen.need))) || named('Home');
}

function upFrom({ name, params = {} }, may) {
  const parent = parentOf(name, may);
  if (isTab(parent.name)) return StackActions.popTo('Tabs', { screen: parent.name });
  const shared = Object.entries(params).filter(([key]) => parent.path.split('/').includes(`:${key}`));
  return StackActions.replace(parent.name, shared.length > 0 ? Object.fromEntries(shared) : undefined);
}

/**
 * A screen that was opened by its address came from nowhere, so going back climbs through its parents to a tab.
 * They aren't laid beneath it beforehand, which would load and draw them all at the start.
 */
export const climbing = (may) => (stack) => ({
  getRehydratedState(partial, options) {
    const state = stack.getRehydratedState(partial, options);
    return state === partial ? state : { ...state, isFromAddress: Boolean(state.routes[1]?.path) };
  },

  getStateForAction(state, action, options) {
    const climbs = action.type === 'GO_BACK' && state.isFromAddress && state.index === 1;
    const next = stack.getStateForAction(state, climbs ? upFrom(state.routes[1], may) : action, options);
    return next?.isFromAddress && state.index === 0 ? { ...next, isFromAddress: false } : next;
  },
});
