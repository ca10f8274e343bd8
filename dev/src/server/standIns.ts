import { existsSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mail } from '@danchu/functions/integrations/mailer';
import { urlOf } from '../addresses';
import { functionUrl, type Place } from '../place';
import { StandInCarriers, type Scan } from '../standIns/carriers';
import { emptyBooks, type Books } from '../standIns/gateway/books';
import { StandInGateway } from '../standIns/gateway/gateway';
import { Inbox } from '../standIns/inbox';
import { MediaFiles } from '../standIns/mediaFiles';
import { sharedClock } from '../standIns/sharedClock';

interface Memory extends Books {
  mails: Mail[];
  scans: Scan[];
}

/** One stack's stand-ins, as they were last saved in its data folder. */
export function loadStandIns({ ports, host, dataFolder }: Place) {
  const file = join(dataFolder, 'stand-ins.json');
  const memory: Memory = existsSync(file)
    ? JSON.parse(readFileSync(file, 'utf8'))
    : { ...emptyBooks(), mails: [], scans: [] };

  const clock = sharedClock(dataFolder);
  const media = new MediaFiles(dataFolder);
  const gateway = new StandInGateway(
    {
      clock,
      url: urlOf(ports.standIns, host),
      sendWebhook: (webhook) =>
        fetch(functionUrl(ports, 'paymentWebhook'), { method: 'POST', ...webhook }),
    },
    memory,
  );

  return {
    clock,
    media,
    gateway,
    inbox: new Inbox(memory.mails),
    carriers: new StandInCarriers(memory.scans),
    async save() {
      await writeFile(`${file}.draft`, JSON.stringify(memory));
      await rename(`${file}.draft`, file);
    },
    async erase() {
      for (const list of Object.values(memory)) list.length = 0;
      gateway.faults.clear();
      clock.reset();
      await media.removeAll();
    },
  };
}

export type StandIns = ReturnType<typeof loadStandIns>;
