/** Returns a clock that runs in real time at an adjustable offset. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs).toISOString(),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    setNow(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
