/** A time zone in which it is now past noon, so that a test on the real clock never meets midnight. */
export function zoneAtMidday() {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}
