import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@danchu/functions/integrations/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK } from '../addresses';

const MAILS_KEPT = 5_000;

/** An SMTP server that accepts mail for any address and sends none of it on. */
export class Inbox {
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          this.mails.unshift({ to: address.toLowerCase(), subject, text: text.trimEnd() });
        }
        this.mails.splice(MAILS_KEPT);
        done();
      }, done);
    },
  });

  /** `mails` is newest first. */
  constructor(readonly mails: Mail[] = []) {
    this.smtp.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  }

  /** Resolves with the server's URL. Port 0 takes any free port. */
  async listen(port: number): Promise<string> {
    const server = this.smtp.listen(port, LOOPBACK);
    await once(server, 'listening');
    return `smtp://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
  }

  to(address: string): Mail[] {
    return this.mails.filter((mail) => mail.to === address.trim().toLowerCase());
  }

  close() {
    return new Promise<void>((resolve) => this.smtp.close(resolve));
  }
}
