// `npm test`. Two layers run at a time, so that neither of two cores is idle while a stack starts
// or a serial test waits.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import pMap from 'p-map';

/** Longest first, so that the run does not end with one long layer on one core. */
const LAYERS = ['browser', 'product', 'emulated', 'screen', 'lint', 'unit', 'types'];

// Babel and ESLint allocate many short-lived objects, and a larger young generation shortens their
// garbage collection.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

async function runLayer(layer: string) {
  const startedAt = performance.now();
  const child = spawn('npm', ['run', '--silent', `test:${layer}`], {
    env: { ...process.env, NODE_OPTIONS },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`${layer.padEnd(8)} | ${line}`));
  }
  const [exitCode] = await once(child, 'close');
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  return { layer, passed: exitCode === 0, seconds };
}

async function main() {
  const results = await pMap(LAYERS, runLayer, { concurrency: 2 });
  // It reads the queries that `browser` and `emulated` recorded.
  results.push(await runLayer('indexes'));
  console.table(results);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}

void main();
