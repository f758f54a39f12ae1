export const MEGABYTE = 1024 * 1024;

export const LIMITS = Object.freeze({
  nameLength: 200,
  noteLength: 2000,
  otherReasonMinLength: 5,
  passwordMinLength: 8,
  passwordMaxLength: 200,
  itemCount: 500,
  unitCount: 100_000,
  turnDays: 365,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  pushMutationCount: 500,
  pushBytes: 2 * MEGABYTE,
  importBytes: 10 * MEGABYTE,
  importRowCount: 20_000,
});
