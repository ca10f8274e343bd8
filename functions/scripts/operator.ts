import { emailField } from '@danchu/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { Database } from '../src/core/database';
import { setOperator } from '../src/services/operators/appoint';

const USAGE =
  'Usage: npm run operator -- --project <Firebase project id> [--remove] <e-mail address>';

async function main() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, remove: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const email = v.safeParse(v.strictTuple([emailField]), positionals);
  if (!values.project || !email.success) throw new Error(USAGE);

  initializeApp({ projectId: values.project });
  const project = { db: new Database(getFirestore()) };
  const { nickname } = await setOperator(project, email.output[0], !values.remove);
  console.log(
    `${nickname} is ${values.remove ? 'no longer' : 'now'} an operator of ${values.project}.`,
  );
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
