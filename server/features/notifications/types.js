export const notificationTypes = new Map();

/**
 * Adds a type of notification, and gives what `notify` takes as `type`.
 *
 * - `name`: its words are `notifications.<name>.title` and `.body`, in the defining feature's messages.
 * - `kind`: the toggle that turns it off.
 * - `policy`: that of the record that it is about. It shows for as long as the record does.
 * - `need`: the permission of those who can get one, and so have its toggle. By default, seeing the module.
 */
export function defineNotification({ name, kind, policy, need = `${policy.module}.read` }) {
  notificationTypes.set(name, { name, kind, policy, need });
  return name;
}
