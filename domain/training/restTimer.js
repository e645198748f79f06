// A rest timer is `{ sessionId, setNumber, setCount, durationSec, endsAt }`. The countdown is derived from
// `endsAt` alone, so it needs no running process.

function getEndTime(startMs, seconds) {
  return new Date(startMs + seconds * 1000).toISOString();
}

export function createRestTimer({ now, ...fields }) {
  return { ...fields, endsAt: getEndTime(now.getTime(), fields.durationSec) };
}

export function getRemainingRestSec(timer, now) {
  return Math.max(0, Math.ceil((Date.parse(timer.endsAt) - now.getTime()) / 1000));
}

/** A timer that has ended restarts with `extraSec`. */
export function extendRestTimer(timer, extraSec, now) {
  if (getRemainingRestSec(timer, now) === 0) return createRestTimer({ ...timer, durationSec: extraSec, now });
  return {
    ...timer,
    durationSec: timer.durationSec + extraSec,
    endsAt: getEndTime(Date.parse(timer.endsAt), extraSec),
  };
}
