import type { Ports } from '@danchu/dev/src/addresses';
import { callsTo } from '@danchu/dev/src/calls';
import { finishDueWork } from '@danchu/dev/src/dueWork';
import { eraseProject } from '@danchu/dev/src/runner/emulatorData';
import { StandInCarriers } from '@danchu/dev/src/standIns/carriers';
import { SettableClock } from '@danchu/dev/src/standIns/clock';
import { StandInGateway, type Settlement } from '@danchu/dev/src/standIns/gateway/gateway';
import type { NoticeType } from '@danchu/domain';
import { createBackend, type Backend } from '@danchu/functions/backend';
import type { Services } from '@danchu/functions/core/context';
import type { Mail } from '@danchu/functions/integrations/mailer';
import type { PushPayload } from '@danchu/functions/integrations/pushService';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { Marketplace } from './marketplace';
import { unique } from './samples';

/** A Monday morning in Seoul, in a week with no holiday. */
export const OPENING_TIME = new Date('2026-05-11T10:00:00+09:00');

/** The real backend in this process, on a project of its own, with a clock that stands still. */
export class InProcessShop extends Marketplace {
  readonly projectId = `demo-${unique(16)}`;
  private readonly app = initializeApp({ projectId: this.projectId }, this.projectId);
  protected readonly locale = 'ko';
  readonly auth = getAuth(this.app);
  readonly clock = new SettableClock({ value: 0 }, { now: () => OPENING_TIME });
  readonly carriers = new StandInCarriers();
  readonly gateway: StandInGateway = new StandInGateway({
    clock: this.clock,
    url: 'https://gateway.danchu.test',
    // A webhook that the backend fails on is a 500 to the gateway, and nothing to the buyer.
    sendWebhook: (webhook) =>
      this.backend.receiveWebhook(webhook).catch((error) => {
        this.ctx.log.error('Webhook failed', { error: String(error.stack) });
      }),
  });
  readonly mails: Mail[] = [];
  readonly pushes: (PushPayload & { userId: string; type: NoticeType })[] = [];
  /** Each line that the backend logged. */
  readonly errors: string[] = [];
  readonly backend: Backend;

  constructor(
    private readonly ports: Ports,
    services: Partial<Services> = {},
  ) {
    super();
    this.backend = createBackend({
      firestore: getFirestore(this.app),
      auth: this.auth,
      clock: this.clock,
      gateway: this.gateway,
      carriers: this.carriers,
      push: {
        send: async (userId, type, push) => void this.pushes.push({ userId, type, ...push }),
      },
      mailer: { send: async (mail) => void this.mails.push(mail) },
      log: { error: (message, facts) => this.errors.push(`${message} ${JSON.stringify(facts)}`) },
      webUrl: 'https://danchu.test',
      appLinkPrefixes: ['danchu://'],
      ...services,
    });
  }

  get ctx() {
    return this.backend.ctx;
  }

  get db() {
    return this.ctx.db;
  }

  callAs(uid: string | null) {
    return callsTo(this.backend, uid);
  }

  photo(owner: { id: string }) {
    return `${owner.id}/${unique(20)}.jpg`;
  }

  settlePayment(payUrl: string, settlement?: Settlement) {
    return this.gateway.settle(payUrl.split('/').at(-1)!, settlement);
  }

  /** Runs sweeps and jobs until nothing is due. No job runs before this is called. */
  settle() {
    return finishDueWork(this.backend);
  }

  /** Moves the clock on, then settles. */
  pass(duration: number) {
    this.clock.advance(duration);
    return this.settle();
  }

  /** Sets the clock, then settles. */
  passTo(time: Date | string) {
    this.clock.set(time);
    return this.settle();
  }

  mailsTo({ email }: { email: string }) {
    return this.mails.filter((mail) => mail.to === email);
  }

  async close() {
    await eraseProject(this.ports, this.projectId);
    await deleteApp(this.app);
  }
}
