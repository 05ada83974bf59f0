import { DAY_MS } from '@community/domain/core';
import type { Clock } from '#platform/clock';

/** A clock that runs, and that a test can move. */
export class MovableClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  set(instant: string | Date): void {
    this.#offsetMs = new Date(instant).getTime() - Date.now();
  }

  advance({ days = 0, ms = 0 }: { days?: number; ms?: number }): void {
    this.#offsetMs += days * DAY_MS + ms;
  }

  reset(): void {
    this.#offsetMs = 0;
  }
}
