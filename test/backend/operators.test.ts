import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { openShop, refusalOf, type Shop } from '../support/shop';

/** The child inherits the emulators' addresses from this process. */
const runCommand = (shop: Shop, ...args: string[]) =>
  promisify(execFile)('npm', ['run', '-s', 'operator', '--', '--project', shop.projectId, ...args]);

test('the documented command makes the first operator, and takes the role away', async () => {
  const shop = openShop();
  const member = await shop.member({ email: 'first@danchu.test' });
  const operate = () => member.call('admin', 'saveHoliday', { day: '2028-01-01', name: '신정' });

  const { stdout } = await runCommand(shop, 'First@Danchu.test');
  expect(stdout).toContain(`${member.nickname} is now an operator`);
  await operate();

  await runCommand(shop, '--remove', member.email);
  expect(await refusalOf(operate())).toEqual({ code: 'not_allowed' });
});

test('it says what to do about an address that has no member yet', async () => {
  await expect(runCommand(openShop(), 'nobody@danchu.test')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Sign in to the app and pick a nickname first'),
  });
});
