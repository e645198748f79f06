/** A clock that keeps running from wherever it is moved. */
export function createOffsetClock() {
  let offsetMs = 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    setOffset(nextOffsetMs) {
      offsetMs = nextOffsetMs;
    },
  };
}
