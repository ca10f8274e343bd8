import { before, DAY, dayOf, HOUR, startOf, after } from '@danchu/domain';
import type { Stage } from '../seeding/stage';

type Step = () => Promise<unknown>;

/** The demo's past. Each story adds its steps in any order, and `play` walks the clock through them. */
export class Script {
  private readonly moments = new Map<number, Map<string, Step[]>>();
  private readonly today: Date;

  constructor(readonly stage: Stage) {
    this.today = stage.clock.now();
  }

  /** Within one moment, steps that concern the same member run in order, and the rest side by side. */
  at(daysAgo: number, memberId: string, step: Step) {
    const moment = this.moments.get(daysAgo) ?? new Map<string, Step[]>();
    this.moments.set(daysAgo, moment.set(memberId, [...(moment.get(memberId) ?? []), step]));
  }

  /** A negative number of days lies ahead. */
  timeOf(daysAgo: number): Date {
    return before(this.today, daysAgo * DAY);
  }

  /** A round hour in Seoul on that day, as calls take it. */
  hourOf(daysAgo: number, hour: number): string {
    return after(startOf(dayOf(this.timeOf(daysAgo))), hour * HOUR).toISOString();
  }

  async play() {
    for (const [daysAgo, moment] of [...this.moments].sort(([a], [b]) => b - a)) {
      this.stage.clock.set(this.timeOf(daysAgo));
      await Promise.all(
        [...moment.values()].map(async (steps) => {
          for (const step of steps) await step();
        }),
      );
      await this.stage.settle();
    }
  }
}
