import { after, dayOf, HOUR, idOf } from '@danchu/domain';
import { readHolidays } from '@danchu/functions/services/holidays/table';
import { deliveryJob } from '@danchu/functions/services/notifications/delivery';
import { newNotification } from '@danchu/functions/services/notifications/notify';
import { newJob } from '@danchu/functions/workers/jobs';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';
import { unique } from '../support/samples';

test(
  'a holiday table that runs out is mended by pasting one in',
  { tag: '@alone' },
  async ({ shop, open }) => {
    const calendar = shop.db.doc('calendars', 'kr');
    await calendar.set({ holidays: { '2025-12-25': 'Christmas' } });
    const page = await open('/admin', { as: await shop.operator() });
    const warning = page
      .getByText('The holiday table ends within 90 days')
      .filter({ visible: true });
    const table = page.getByLabel('Holiday table');

    await expect(warning).toBeVisible();
    await expect(page).toBeAccessible();
    await page.getByRole('button', { name: 'Import holidays' }).click();

    await table.fill('Holidays\n\n2090. 1. 1.;New Year\n03/05/2090;Election');
    await page.getByRole('button', { name: 'Preview' }).click();
    await expect(page.getByText('Line 4: “03/05/2090” could mean more than one day')).toBeVisible();

    await table.fill('Holidays\n\n2090. 1. 1.;New Year\n20900503;Election');
    await page.getByRole('button', { name: 'Preview' }).click();
    await expect(page.getByText('2 new · 0 renamed · 0 unchanged')).toBeVisible();
    await page.getByRole('button', { name: 'Import 2 dates' }).click();

    await page.getByRole('button', { name: 'Remove Jan 1, 2090' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Remove Jan 1, 2090' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(warning).toBeHidden();
    expect(await readHolidays(shop.db)).toEqual({
      '2025-12-25': 'Christmas',
      '2090-05-03': 'Election',
    });
    await calendar.delete();
  },
);

test('a job that keeps failing is retried, and the log says by whom', async ({ shop, open }) => {
  const [operator, member, now] = await Promise.all([shop.operator(), shop.member(), shop.now()]);
  const payload = { drawId: unique(), orderId: unique(), title: 'Wool coat' };
  const news = newNotification(member.id, { type: 'draw_won', payload }, payload.drawId, now);
  const job = newJob(deliveryJob, news.id, news, now, after(now, HOUR));
  await shop.insert('jobs', [
    { ...job, attempts: 7, failures: 7, lastError: 'Mail server is down' },
  ]);

  const page = await open('/admin', { as: operator });
  await page.getByRole('button', { name: /^Failing jobs.*\d$/ }).click();
  const card = page
    .getByRole('group', { name: 'Sending notifications and mail' })
    .filter({ hasText: 'Failed 7 times' });
  await card.getByRole('button', { name: 'Details for developers' }).click();
  await expect(card).toContainText('Mail server is down');
  await card.getByRole('button', { name: 'Retry now' }).click();
  await expect(page.getByText('The job went through')).toBeVisible();
  await expect(card).toBeHidden();
  expect(await shop.mailsTo(member)).toMatchObject([{ subject: 'You won' }]);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Operator log' }).click();
  await expect(page.getByText(`Retried a job${operator.nickname}`)).toBeVisible();
});

test('a reconciliation lists what the gateway never saw', async ({ shop, open }) => {
  const page = await open('/admin/reconciliation', { as: await shop.operator() });
  await getButton(page, 'Check a day').click();
  const sheet = page.getByRole('dialog');
  // A day of last month has no payments of other tests, and midnight cannot change it.
  await getButton(sheet, 'Previous month').click();
  const dayOption = sheet.getByRole('radio', { name: ' 15, ' });
  await dayOption.click();

  const createdAt = new Date(`${await dayOption.getAttribute('aria-label')} 12:00 GMT+0900`);
  const reference = unique(20);
  const entry = shop.db.doc('ledger', idOf('refund', reference));
  const lines = { refundsDue: 12_340, gateway: -12_340 };
  await entry.set({ id: entry.id, kind: 'refund', reference, orderId: unique(), lines, createdAt });
  await getButton(sheet, /^Check /).click();

  await expect(page).toHaveURL(new RegExp(`${dayOf(createdAt)}$`));
  const difference = page.getByRole('group', { name: 'Refund' }).filter({ hasText: reference });
  await expect(difference).toContainText('In the ledger₩12,340At the gatewayNo record');
  await expect(page).toBeAccessible();
  await entry.delete();
});
