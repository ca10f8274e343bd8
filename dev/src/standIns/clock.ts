import { systemClock, type Clock } from '@danchu/functions/integrations/clock';

/** Where a clock keeps its lead over its base, in milliseconds. */
export interface Offset {
  value: number;
}

/** Runs at the pace of its base clock, from whatever time it was last set to. */
export class SettableClock implements Clock {
  constructor(
    private readonly offset: Offset = { value: 0 },
    private readonly base: Clock = systemClock,
  ) {}

  now(): Date {
    return new Date(this.base.now().getTime() + this.offset.value);
  }

  set(time: Date | string) {
    this.offset.value = new Date(time).getTime() - this.base.now().getTime();
  }

  advance(duration: number) {
    this.offset.value += duration;
  }

  reset() {
    this.offset.value = 0;
  }
}
