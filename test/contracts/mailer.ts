import type { Mail, Mailer } from '@danchu/functions/integrations/mailer';
import { expect, test } from 'vitest';
import { unique } from '../support/samples';

const newAddress = () => `${unique()}@danchu.test`;

export function mailerContract(
  mailer: Mailer,
  receivedBy: (address: string) => Promise<Omit<Mail, 'to'>[]>,
) {
  test('Korean, long links, lone dots and markup arrive as they were written', async () => {
    const to = newAddress();
    const link = `https://danchu.test/orders/${'a'.repeat(120)}?from=mail`;
    const mail = { subject: '상품이 판매됐어요 🧥', text: `<b>자켓</b> & 코트\n.\n${link}` };
    await mailer.send({ to, ...mail });
    await expect.poll(() => receivedBy(to)).toEqual([mail]);
  });

  test('a line break in the subject adds no recipient', async () => {
    const [to, other] = [newAddress(), newAddress()];
    await mailer.send({ to, subject: `Sold\r\nBcc: ${other}`, text: 'A coat' });
    await expect
      .poll(() => receivedBy(to))
      .toMatchObject([{ subject: expect.stringContaining(other) }]);
    expect(await receivedBy(other)).toEqual([]);
  });
}
