import type { Clock } from '@danchu/functions/integrations/clock';
import { expect, test } from 'vitest';

export function clockContract(clock: Clock) {
  test('runs forward by itself', async () => {
    const before = clock.now().getTime();
    await expect.poll(() => clock.now().getTime()).toBeGreaterThan(before);
  });

  test('is not moved by changing a Date that it gave', () => {
    const given = clock.now();
    const before = given.getTime();
    given.setFullYear(2000);
    expect(clock.now().getTime()).toBeGreaterThanOrEqual(before);
  });
}
