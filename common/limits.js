export const MIB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MIB,
  uploadBytes: 2048 * MIB,
  chunkBytes: 16 * MIB,
  voiceNoteSeconds: 5 * 60,
  attachments: 20,
  name: 255,
  text: 20_000,
  passwordMin: 8,
  passwordMax: 255,
  shortPage: 20,
  page: 50,
  pageMax: 200,
  membersAtOnce: 1000,
  timesheetDays: 62,
  timeEntryMinutes: 24 * 60,
  unreadCounted: 100,
  codeDigits: 6,
  codeMinutes: 10,
};
