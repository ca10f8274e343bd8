import { PROJECT_ID, urlOf, type Ports } from '@danchu/dev/src/addresses';
import type { Call } from '@danchu/dev/src/calls';
import { functionUrl } from '@danchu/dev/src/place';
import { postJson, request } from '@danchu/dev/src/request';
import { pointAtEmulators } from '@danchu/dev/src/runner/loopback';
import type { Fault } from '@danchu/dev/src/standIns/gateway/faults';
import type { Settlement, StandInGateway } from '@danchu/dev/src/standIns/gateway/gateway';
import { Refusal, type Parcel } from '@danchu/domain';
import { Database } from '@danchu/functions/core/database';
import { test } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { saveIndexUsage } from './indexUsage';
import { Marketplace } from './marketplace';
import { photoFile } from './photos';
import { unique } from './samples';
import { signIn } from './sessions';

const withDates = (name: string, value: unknown) =>
  name.endsWith('At') && typeof value === 'string' ? new Date(value) : value;

/** A running stack, reached over HTTP as the app reaches it. All browser tests share its data. */
export class StackShop extends Marketplace {
  private readonly app = initializeApp({ projectId: PROJECT_ID }, unique());
  protected readonly locale = 'en';
  readonly auth: Auth;
  readonly db: Database;
  readonly standInsUrl: string;
  private readonly faults = new Set<Fault>();
  private readonly idTokens = new Map<string, string>();
  private hasMovedClock = false;

  constructor(readonly ports: Ports) {
    super();
    pointAtEmulators(ports);
    this.auth = getAuth(this.app);
    this.db = new Database(getFirestore(this.app));
    this.standInsUrl = urlOf(ports.standIns);
  }

  callAs(uid: string | null): Call {
    return async (area, action, fields) => {
      const response = await fetch(functionUrl(this.ports, area), {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(uid && (await this.bearer(uid))) },
        body: JSON.stringify({ data: { action, ...(fields as object) } }),
      });
      const { result, error } = JSON.parse(await response.text(), withDates);
      if (!error) return result;
      if (!error.details) throw new Error(`${area}.${action} failed: ${error.message}`);
      const { code, ...values } = error.details;
      throw new Refusal(code, values);
    };
  }

  async photo(owner: { id: string }): Promise<string> {
    const response = await request(`${this.standInsUrl}/media`, {
      method: 'POST',
      headers: await this.bearer(owner.id),
      body: new Uint8Array((await photoFile()).buffer),
    });
    return (await response.json()).key;
  }

  async settlePayment(payUrl: string, settlement?: Settlement) {
    await postJson(payUrl, { outcome: 'approve', ...settlement });
  }

  /** The backend learns of it at the next `settle`. */
  deliverParcel(parcel: Parcel) {
    return this.tell('/parcels/deliver', parcel);
  }

  /** Newest first. */
  mailsTo({ email }: { email: string }): Promise<{ subject: string; text: string }[]> {
    return this.ask(`/mail?${new URLSearchParams({ to: email })}`);
  }

  books(): Promise<ReturnType<StandInGateway['books']>> {
    return this.ask('/gateway/books');
  }

  async now() {
    return new Date((await this.ask('/clock')).now);
  }

  /** Resolves when no sweep or job has anything left to do. */
  settle() {
    return this.tell('/clock');
  }

  pass(duration: number) {
    this.hasMovedClock = true;
    return this.tellAlone('/clock', { ahead: duration });
  }

  passTo(time: Date | string) {
    this.hasMovedClock = true;
    return this.tellAlone('/clock', { now: time });
  }

  setFault(fault: Fault, isOn = true) {
    this.faults.add(fault);
    return this.tellAlone('/gateway/faults', { fault, turn: isOn ? 'on' : 'off' });
  }

  /** Leaves only the operator, as `--empty` does. */
  async empty() {
    // A job of an earlier test must not write after the erase.
    await this.settle();
    await saveIndexUsage('browser', this.ports, PROJECT_ID);
    await this.tellAlone('/reset');
  }

  /** Puts back the faults and the clock. */
  async restore() {
    for (const fault of this.faults) await this.setFault(fault, false);
    if (this.hasMovedClock) await this.passTo(new Date());
    this.faults.clear();
    this.hasMovedClock = false;
  }

  async close() {
    await saveIndexUsage('browser', this.ports, PROJECT_ID);
    await deleteApp(this.app);
  }

  private async bearer(uid: string) {
    if (!this.idTokens.has(uid)) this.idTokens.set(uid, (await signIn(this.ports, uid)).idToken);
    return { authorization: `Bearer ${this.idTokens.get(uid)}` };
  }

  private async ask(path: string) {
    return (await request(this.standInsUrl + path)).json();
  }

  private async tell(path: string, body?: object) {
    await postJson(this.standInsUrl + path, body);
  }

  private tellAlone(path: string, body?: object) {
    if (test.info().tags.includes('@alone')) return this.tell(path, body);
    throw new Error('This would disturb the other tests. Tag this one @alone.');
  }
}
