import type { Clock } from '../services/clock';
import { createListeners } from './fakes/listeners';

export interface ShiftableClock extends Clock {
  shiftTime(offsetMs: number): void;
}

/** Wraps the real clock so that the dev panel can move it. */
export function createShiftableClock(clock: Clock): ShiftableClock {
  const listeners = createListeners();
  let totalOffsetMs = 0;
  clock.addMinuteListener(listeners.emit);
  return {
    ...clock,
    getNow: () => clock.getNow() + totalOffsetMs,
    addMinuteListener: listeners.add,
    shiftTime(offsetMs) {
      totalOffsetMs += offsetMs;
      listeners.emit();
    },
  };
}
