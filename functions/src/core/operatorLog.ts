import { Refusal } from '@danchu/domain';
import type { Context } from './context';

const MAX_FIELD_LENGTH = 500;

const asText = (value: unknown) =>
  value instanceof Date
    ? value.toISOString()
    : typeof value === 'string'
      ? value
      : JSON.stringify(value);

/** Writes the entry before the action runs, so that none can go unrecorded. */
export async function logOperatorAction<T>(
  { db, clock }: Context,
  { operatorId, action, input }: { operatorId: string; action: string; input: object },
  run: () => Promise<T>,
): Promise<T> {
  const fields = Object.fromEntries(
    Object.entries(input)
      .filter(([, value]) => value !== null && value !== undefined)
      .map(([name, value]) => [name, asText(value).slice(0, MAX_FIELD_LENGTH).toWellFormed()]),
  );
  const entry = db.doc('operatorLog', db.newId());
  await entry.create({
    id: entry.id,
    operatorId,
    action,
    fields,
    outcome: 'started',
    createdAt: clock.now(),
  });
  try {
    const result = await run();
    await entry.update({ outcome: 'done' });
    return result;
  } catch (error) {
    if (error instanceof Refusal) await entry.update({ outcome: 'refused' });
    throw error;
  }
}
