// Runs the browser tests on the exported dev app. Its arguments go to Playwright.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { exportAndServe } from '@danchu/dev/src/runner/expo';
import { scratchPlace } from '@danchu/dev/src/runner/places';
import { runStack } from '@danchu/dev/src/runner/run';
import { forgetIndexUsage } from '../support/indexUsage';
import { setShortRunJvmOptions } from '../support/jvmOptions';
import { browserPorts, runningStackAt } from '../support/ports';

async function playwright(flags: string[], output: 'inherit' | 'ignore' = 'inherit') {
  const args = [
    require.resolve('@playwright/test/cli'),
    'test',
    ...process.argv.slice(2),
    ...flags,
  ];
  const [code] = await once(spawn(process.execPath, args, { stdio: output }), 'exit');
  return code === 0;
}

async function main() {
  // A filter that matches no test fails before the stack starts.
  const hasFilter = process.argv.length > 2;
  if (hasFilter && !(await playwright(['--list'], 'ignore'))) {
    await playwright(['--list']);
    process.exit(1);
  }
  // A run that a signal cuts short has not passed.
  process.exitCode = 1;
  if (!runningStackAt) await forgetIndexUsage('browser');
  setShortRunJvmOptions();
  const place = scratchPlace(browserPorts.app);
  const stack = runningStackAt
    ? null
    : await runStack({ place, seed: 'seedOperator', serveApp: exportAndServe });

  const passes = (project: string) => playwright([`--project=${project}`, '--pass-with-no-tests']);
  const results = [await passes('together'), await passes('alone')];
  if (results.every(Boolean)) process.exitCode = 0;
  await stack?.stop();
}

void main();
