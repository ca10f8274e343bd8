import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SettableClock } from './clock';

/** One clock for all of a stack's processes. `now` cannot wait, so they share it through a file. */
export function sharedClock(dataFolder: string) {
  const file = join(dataFolder, 'clock-offset');
  return new SettableClock({
    get value() {
      return existsSync(file) ? Number(readFileSync(file, 'utf8')) : 0;
    },
    set value(offset) {
      const draft = `${file}.${process.pid}`;
      writeFileSync(draft, String(offset));
      renameSync(draft, file);
    },
  });
}
