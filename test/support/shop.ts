import { Refusal } from '@danchu/domain';
import type { Services } from '@danchu/functions/core/context';
import { afterAll, afterEach, expect, onTestFinished } from 'vitest';
import { saveIndexUsage } from './indexUsage';
import { InProcessShop } from './inProcessShop';
import { emulatorPorts } from './ports';

export { OPENING_TIME } from './inProcessShop';

/** An in-process backend for Vitest: an unexpected log line fails the test. */
export class Shop extends InProcessShop {
  private readonly expectedErrors: RegExp[] = [];

  constructor(services?: Partial<Services>) {
    super(emulatorPorts, services);
  }

  /** Lets this test's backend log lines that match. Any other line fails the test. */
  expectErrors(pattern: RegExp) {
    this.expectedErrors.push(pattern);
  }

  checkLog() {
    const expected = this.expectedErrors.splice(0);
    const lines = this.errors.splice(0);
    const unexpected = lines.filter((line) => !expected.some((pattern) => pattern.test(line)));
    expect(unexpected, `The backend logged:\n${unexpected.slice(0, 3).join('\n')}\n`).toEqual([]);
  }

  async close() {
    await saveIndexUsage('backend', emulatorPorts, this.projectId);
    await super.close();
  }
}

/** A shop for the running test alone. */
export function openShop(services?: Partial<Services>): Shop {
  const shop = new Shop(services);
  onTestFinished(async () => {
    await shop.close();
    shop.checkLog();
  });
  return shop;
}

/** One shop for all the tests of a file or `describe` block. */
export function sharedShop(services?: Partial<Services>): Shop {
  const shop = new Shop(services);
  afterEach(() => shop.checkLog());
  afterAll(() => shop.close());
  return shop;
}

/** The code and values of the refusal that a call must end in. */
export async function refusalOf(call: Promise<unknown>): Promise<Record<string, string | number>> {
  try {
    await call;
  } catch (error) {
    if (error instanceof Refusal) return { ...error.values, code: error.code };
    throw error;
  }
  throw new Error('The call was not refused');
}
