import { jobKinds } from '@danchu/functions/workers/registry';
import { expect, test } from 'vitest';
import { taskOf } from '../../app/src/screens/admin/operations/jobKinds';

test('no job that handles money is shown to the operator as mere upkeep', () => {
  const unnamed = jobKinds.filter(
    ({ name, lane }) => lane === 'money' && taskOf({ kind: name }) === 'upkeep',
  );
  expect(unnamed).toEqual([]);
});
