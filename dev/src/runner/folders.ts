import { join, resolve } from 'node:path';
import type { Ports } from '../addresses';

export const ROOT = resolve(__dirname, '../../..');
export const DEV = join(ROOT, 'dev');
/** What `npm run dev` keeps from one start to the next. */
export const SAVED_DATA = join(ROOT, '.data');

/** A stack's generated files. The emulator does not watch hidden folders, so this is not one. */
export const workFolderOf = (ports: Ports) => join(DEV, `dist/stack-${ports.app}`);
