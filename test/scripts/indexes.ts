// The emulator enforces no index, so this holds the queries that the tests ran against the declared ones.
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findRequiredExemptFields, missingIndexes } from '../support/indexes';
import { readIndexUsage } from '../support/indexUsage';

async function main() {
  const queries = await readIndexUsage();
  if (queries.length === 0) throw new Error('Run the backend or browser tests first.');

  const exemptions = fieldOverrides.filter((override) => override.indexes.length === 0);
  const requiredFields = findRequiredExemptFields(queries, exemptions);
  if (requiredFields.length > 0) {
    throw new Error(`fieldOverrides exempts queried fields: ${requiredFields.join(', ')}`);
  }

  const missing = missingIndexes(queries, indexes);
  if (missing.length === 0) return console.log('Every query that ran has its index.');
  console.error(`firestore.indexes.json lacks ${missing.length}:`);
  console.log(`[\n${missing.map((index) => JSON.stringify(index)).join(',\n')}\n]`);
  process.exitCode = 1;
}

void main();
