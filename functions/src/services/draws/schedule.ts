import { drawStateAt, Refusal, type Draw, type DrawWindow } from '@danchu/domain';
import { min } from 'date-fns/min';
import { isDeepStrictEqual } from 'node:util';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';
import { getPhotoKeys } from '../photos/references';
import { releasePhotos } from '../photos/removal';

/** The two stored fields that follow from a draw's window. */
export function stateFields(window: DrawWindow, now: Date) {
  const state = drawStateAt(window, now);
  const dueAt = { scheduled: window.opensAt, open: window.closesAt, closed: null, drawn: null };
  return { state, dueAt: dueAt[state] };
}

const hasEnded = (draw: Draw, now: Date) => stateFields(draw, now).dueAt === null;

export const saveDraw: Handler<'admin', 'saveDraw'> = (ctx, operator, terms) =>
  transact(ctx, async (tx) => {
    const stored = await tx.find('draws', terms.id);
    const draw = { entrantCount: 0, countedAt: tx.now, createdAt: tx.now, ...stored, ...terms };
    if (isDeepStrictEqual(draw, stored)) return;
    if (stored && hasEnded(stored, tx.now)) throw new Refusal('draw_closed');

    const storedKeys = stored ? getPhotoKeys(stored) : [];
    const addedKeys = getPhotoKeys(draw).filter((key) => !storedKeys.includes(key));
    requireOwnPhotos(operator, addedKeys);
    releasePhotos(tx, storedKeys, getPhotoKeys(draw));
    tx.set('draws', draw.id, { ...draw, ...stateFields(draw, tx.now) });
  });

export const closeDraw: Handler<'admin', 'closeDraw'> = (ctx, _operator, { drawId }) =>
  transact(ctx, async (tx) => {
    const draw = await tx.get('draws', drawId);
    if (hasEnded(draw, tx.now)) return;
    const window = { opensAt: min([draw.opensAt, tx.now]), closesAt: tx.now };
    tx.update('draws', drawId, { ...window, ...stateFields(window, tx.now) });
  });

export const drawStateSweep: Sweep = {
  due: ({ db, clock }) => db.collection('draws').where('dueAt', '<=', clock.now()).orderBy('dueAt'),
  job: {
    name: 'advanceDraw',
    lane: 'bulk',
    run: (ctx, { id }) =>
      transact(ctx, async (tx) => {
        tx.update('draws', id, stateFields(await tx.get('draws', id), tx.now));
      }),
  },
};
