// `npm test`. Two queues of layers run concurrently, so that neither of two cores is idle while a
// stack starts or a serial test waits.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const QUEUES = [
  // `browser` ends with serial tests, so it runs while the other queue is still busy.
  // `indexes` reads the queries that `browser` and `emulated` recorded.
  ['browser', 'emulated', 'indexes'],
  ['lint', 'types', 'unit', 'screen', 'product'],
];

// Babel, ESLint and TypeScript allocate many short-lived objects, and a larger young generation
// shortens their garbage collection.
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

async function runQueue(layers: string[]) {
  const results = [];
  for (const layer of layers) results.push(await runLayer(layer));
  return results;
}

async function main() {
  const results = (await Promise.all(QUEUES.map(runQueue))).flat();
  console.table(results);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}

void main();
