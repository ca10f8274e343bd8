import type { Log, Services } from '@danchu/functions/core/context';
import { smtpMailer } from '@danchu/functions/integrations/smtpMailer';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { LOOPBACK, PROJECT_ID, urlOf } from '../addresses';
import { appLinkPrefixesOf, type Place } from '../place';
import { carriersAt, gatewayAt } from '../standIns/overHttp';
import { StandInPush } from '../standIns/push';
import { createServerMediaStore } from '../standIns/serverMediaStore';
import { sharedClock } from '../standIns/sharedClock';

/** The emulators and the stand-in server of a running stack. */
export function devServices(place: Place, log: Log) {
  const { ports, host, dataFolder } = place;
  const app = initializeApp({ projectId: PROJECT_ID });
  const firestore = getFirestore(app);
  const clock = sharedClock(dataFolder);
  return {
    firestore,
    auth: getAuth(app),
    clock,
    log,
    mailer: smtpMailer(`smtp://${LOOPBACK}:${ports.smtp}`, 'no-reply@danchu.test'),
    webUrl: urlOf(ports.app, host),
    appLinkPrefixes: appLinkPrefixesOf(place),
    gateway: gatewayAt(urlOf(ports.standIns)),
    carriers: carriersAt(urlOf(ports.standIns)),
    media: createServerMediaStore(dataFolder),
    push: new StandInPush(firestore, clock),
  } satisfies Services;
}
