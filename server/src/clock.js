export const systemClock = {
  /** Returns the current instant in the format of `Date.prototype.toISOString`. */
  getNow: () => new Date().toISOString(),
};

export function addMilliseconds(instant, milliseconds) {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
