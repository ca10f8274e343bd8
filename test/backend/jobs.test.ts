import { MINUTE } from '@danchu/domain';
import { describeError } from '@danchu/functions/core/errors';
import { transact } from '@danchu/functions/core/transaction';
import { enqueue } from '@danchu/functions/workers/jobs';
import { LEASE, runJob } from '@danchu/functions/workers/runJob';
import { expect, test, vi } from 'vitest';
import { unique } from '../support/samples';
import { sharedShop } from '../support/shop';

const shop = sharedShop();

async function queued(work) {
  const kind = { name: `trial${unique()}`, lane: 'bulk', run: vi.fn(work) };
  const add = () => transact(shop.ctx, (tx) => enqueue(tx, kind, 'one', {}));
  await add();
  const id = `${kind.name}_one`;
  return {
    add,
    work: kind.run,
    run: () => runJob(shop.ctx, [kind], id),
    stored: () => shop.get('jobs', id),
  };
}

test('of many runners at once, one runs the job', async () => {
  const job = await queued(async () => {});
  await Promise.all(Array.from({ length: 8 }, job.run));
  expect(job.work).toHaveBeenCalledTimes(1);
});

test('a failing job waits longer each time', async () => {
  shop.expectErrors(/no luck/);
  const job = await queued(() => Promise.reject(new Error('no luck')));
  const waits = [];
  for (let tries = 0; tries < 3; tries += 1) {
    await job.run();
    const { runAt } = await job.stored();
    waits.push((runAt - shop.clock.now()) / MINUTE);
    shop.clock.set(runAt);
  }
  expect(waits).toEqual([1, 2, 4]);
});

test('a lapsed lease is taken over at the last checkpoint, and its old holder can write no more', async () => {
  const job = await queued(async (_ctx, _payload, { cursor, checkpoint }) => {
    if (cursor) return;
    await checkpoint('half');
    await job.run();
    shop.clock.advance(LEASE);
    await job.run();
    await checkpoint('too late');
  });
  await job.run();
  expect(job.work.mock.calls.map(([, , run]) => run.cursor)).toEqual([null, 'half']);
  expect(await job.stored()).toMatchObject({ cursor: 'half', runAt: null });
});

test('a job that is queued again while it runs, runs again', async () => {
  const job = await queued(async () => {});
  job.work.mockImplementationOnce(job.add);
  await job.run();
  await job.run();
  expect(job.work).toHaveBeenCalledTimes(2);
});

test('an error loses addresses and numbers on its way to the log', () => {
  expect(
    describeError('550 <min.ji@example.com> 010-1234-5678, account 110123456789, code 482913'),
  ).toBe('550 <[hidden]> [hidden], account [hidden], code [hidden]');
});
