import * as v from 'valibot';
import { expect, test } from 'vitest';
import { listingSchema } from './listing';

test.each(['52.5', '52,5', '５２．５ cm'])('the measurement %j is 52.5 cm', (chest) => {
  const evidence = v.parse(listingSchema.entries.evidence, { measurements: { chest } });
  expect(evidence.measurements).toEqual({ chest: 52.5 });
});
