import { createHash } from 'node:crypto';

/** Looks up an e-mail address in documents that must not hold it in readable form. */
export const hashEmail = (email: string) => createHash('sha256').update(email).digest('hex');
