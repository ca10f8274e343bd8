// `npm test`. The layers of one stage run side by side, because each keeps only one core busy.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const STAGES = [
  ['lint', 'types'],
  ['unit', 'screen'],
  ['emulated'],
  ['browser'],
  ['indexes', 'product'],
];

async function run(layer: string) {
  const startedAt = performance.now();
  const [code] = await once(spawn('npm', ['run', `test:${layer}`], { stdio: 'inherit' }), 'exit');
  return { layer, passed: code === 0, seconds: Math.round((performance.now() - startedAt) / 1000) };
}

async function main() {
  const results = [];
  for (const layers of STAGES) results.push(...(await Promise.all(layers.map(run))));
  console.table(results);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}

void main();
