/** Keeps the reminders that a phone holds equal to a list. `phone` is the platform's `reminders`. */
export function createReminderKeeper(phone) {
  // What this run of the app has set. Android drops a stopped app's alarms and goes on listing them.
  const set = new Map();
  let named = null;
  let lastTurn = Promise.resolve();

  async function add(reminder) {
    await phone.add(reminder);
    set.set(reminder.id, JSON.stringify(reminder));
  }

  function remove(id) {
    set.delete(id);
    return phone.remove(id);
  }

  async function bringInStep({ name, reminders, afresh }) {
    if (afresh) set.clear();
    const [held, permission] = await Promise.all([phone.list(), phone.permission()]);
    const wanted = permission === 'granted' ? reminders : [];
    const isUnwanted = (id) => !wanted.some((reminder) => reminder.id === id);
    const isSet = (reminder) =>
      held.includes(reminder.id) && set.get(reminder.id) === JSON.stringify(reminder);

    await Promise.allSettled(held.filter(isUnwanted).map(remove));
    if (name !== named) await phone.name(name);
    named = name;
    await Promise.allSettled(wanted.filter((each) => each.at > Date.now() && !isSet(each)).map(add));
  }

  // One at a time, or a slow call could set a reminder after the sign-out. The next makes up for a failure.
  return (plan) => (lastTurn = lastTurn.then(() => bringInStep(plan)).catch(() => null));
}
