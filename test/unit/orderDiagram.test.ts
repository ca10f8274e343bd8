import { readFileSync } from 'node:fs';
import { TRANSITIONS } from '@danchu/domain';
import { expect, test } from 'vitest';

test('the diagram in docs/orders.md is the transition table', () => {
  const page = readFileSync(new URL('../../docs/orders.md', import.meta.url), 'utf8');
  const drawn = [...page.matchAll(/^ +(\w+) --> (\w+): (.+)$/gm)].flatMap(([, from, to, events]) =>
    events.split(', ').map((event) => `${from} ${event} ${to}`),
  );
  const declared = Object.entries(TRANSITIONS).flatMap(([event, { from, to }]) =>
    from.map((state) => `${state} ${event} ${to ?? state}`),
  );
  expect(drawn.sort()).toEqual(declared.sort());
});
