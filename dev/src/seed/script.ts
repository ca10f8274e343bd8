import { after, before, DAY, dayOf, HOUR, MINUTE, startOf } from '@danchu/domain';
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

  /** A whole number of days ago falls between 10:00 and 18:00 in Seoul; a fraction is taken exactly. */
  timeOf(daysAgo: number): Date {
    if (daysAgo < 1) return before(this.today, daysAgo * DAY);
    return after(this.midnight(daysAgo), 10 * HOUR + ((daysAgo * 197 * MINUTE) % (8 * HOUR)));
  }

  /** A round hour in Seoul on that day, as calls take it. A negative number of days lies ahead. */
  hourOf(daysAgo: number, hour: number): string {
    return after(this.midnight(daysAgo), hour * HOUR).toISOString();
  }

  private midnight(daysAgo: number): Date {
    return startOf(dayOf(before(this.today, daysAgo * DAY)));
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
