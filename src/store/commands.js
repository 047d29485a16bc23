/** Gives `command(name)`: the thunk that calls that method on a part of the open account, if one is open. */
export const commandsOf =
  (part) =>
  (name) =>
  (...args) =>
  (dispatch, getState, { account }) =>
    account.current?.[part][name](...args);
