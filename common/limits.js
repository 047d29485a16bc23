export const LIMITS = {
  jsonBytes: 1024 * 1024,
  name: 255,
  text: 20_000,
  passwordMin: 8,
  passwordMax: 255,
  page: 50,
  pageMax: 200,
  membersAtOnce: 1000,
  timesheetDays: 62,
  codeDigits: 6,
  codeMinutes: 10,
};
