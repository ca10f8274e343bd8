import { DAY, HOUR } from '@danchu/domain';
import { transact } from '@danchu/functions/core/transaction';
import { notify } from '@danchu/functions/services/notifications/notify';
import { describe, expect, test, vi } from 'vitest';
import { openShop } from '../support/shop';

describe('a notification whose mail is rejected', () => {
  async function notifyWithFailingMailer() {
    const sendMail = vi.fn().mockRejectedValue(new Error('No such mailbox'));
    const sendPush = vi.fn().mockResolvedValue(undefined);
    const shop = openShop({ mailer: { send: sendMail }, push: { send: sendPush } });
    shop.expectErrors(/Job failed/);
    const member = await shop.member();
    const payload = { bankCode: '088', lastDigits: '1234' };
    await transact(shop.ctx, (tx) =>
      notify(tx, member.id, { type: 'bank_account_changed', payload }, 'subject'),
    );
    await shop.settle();
    return { shop, sendMail, sendPush };
  }

  test('is still pushed, once', async () => {
    const { shop, sendPush } = await notifyWithFailingMailer();
    await shop.pass(HOUR);
    expect(sendPush).toHaveBeenCalledOnce();
  });

  test('is mailed if the server accepts it on the seventh day', async () => {
    const { shop, sendMail } = await notifyWithFailingMailer();
    sendMail.mockReset().mockResolvedValue(undefined);
    await shop.pass(7 * DAY - HOUR);
    expect(sendMail).toHaveBeenCalledOnce();
  });

  test('leaves the failing jobs after seven days', async () => {
    const { shop } = await notifyWithFailingMailer();
    await shop.pass(7 * DAY + HOUR);
    expect(await shop.all('jobs', { kind: 'retryMail' })).toMatchObject([
      { runAt: null, failures: 0 },
    ]);
  });
});
