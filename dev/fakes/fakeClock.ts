import type { Clock } from "../../types/device";

export interface FakeClock extends Clock {
  setNowMs(nowMs: number): void;
  advanceBy(durationMs: number): void;
  setUtcOffsetMinutes(utcOffsetMinutes: number): void;
}

export interface FakeClockOptions {
  nowMs?: number;
  utcOffsetMinutes?: number;
}

/** A clock that changes only when it is set. It starts at 2027-01-08T16:09:07-08:00 by default. */
export function createFakeClock({
  nowMs = Date.parse("2027-01-08T16:09:07.000-08:00"),
  utcOffsetMinutes = -480,
}: FakeClockOptions = {}): FakeClock {
  return {
    getNowMs: () => nowMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    setNowMs(nextNowMs) {
      nowMs = nextNowMs;
    },
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
    setUtcOffsetMinutes(nextOffsetMinutes) {
      utcOffsetMinutes = nextOffsetMinutes;
    },
  };
}
