import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import { createCloudFunctions } from './cloudFunctions';
import type { Services } from './core/context';
import { readSettings } from './core/settings';
import { systemClock } from './integrations/clock';
import { smtpMailer } from './integrations/smtpMailer';

// The default 256 MiB leaves little room for concurrent calls: each code hash takes 16 MiB.
setGlobalOptions({ memory: '512MiB', secrets: [defineSecret('SMTP_URL')] });

// Wrong settings stop an instance as it starts, which fails the deployment. The Firebase CLI also
// loads this file, with no target and no settings, only to list the functions.
if (process.env.FUNCTION_TARGET) readSettings(process.env);

/** Hand in `gateway`, `carriers`, `media` and `push` here once their adapters pass test/contracts. */
function createServices(): Services {
  const settings = readSettings(process.env);
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    log: logger,
    webUrl: settings.WEB_URL,
    appLinkPrefixes: [`${settings.APP_SCHEME}://`],
  };
}

export = createCloudFunctions(createServices);
