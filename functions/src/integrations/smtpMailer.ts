import { SECOND } from '@danchu/domain';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** Someone is waiting for their sign-in code, so a silent server fails well before the call does. */
const TIMEOUT = 15 * SECOND;

/** `url` is `smtps://user:password@host:465`, or `smtp://…` for STARTTLS. */
export function smtpMailer(url: string, fromAddress: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT },
    { from: { name: 'Danchu', address: fromAddress } },
  );
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list of recipients.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
