import * as v from 'valibot';
import { action } from '../calls/action';
import { problem } from '../calls/refusals';
import {
  idField,
  lineField,
  mediaKeyField,
  newIdField,
  paragraphsField,
  photoKeysField,
  timeField,
} from '../fields';
import { countField } from '../fields/count';
import { MAX_WINNERS } from './documents';

export type DrawRefusal =
  'draw_not_open' | 'draw_closed' | 'draw_not_closed' | 'operators_cannot_enter';

const onDraw = v.object({ drawId: idField });

export const drawActions = {
  enter: action({ access: 'member', input: onDraw }),
};

export const drawAdminActions = {
  saveDraw: action({
    access: 'operator',
    input: v.pipe(
      v.object({
        id: newIdField,
        title: lineField({ max: 60 }),
        prizeDescription: paragraphsField({ max: 2_000 }),
        photoKeys: photoKeysField({ min: 0 }),
        thumbnailKey: v.nullish(mediaKeyField, null),
        winnersCount: countField({ max: MAX_WINNERS }),
        opensAt: timeField,
        closesAt: timeField,
      }),
      v.forward(
        v.check(({ opensAt, closesAt }) => opensAt < closesAt, problem('ends_before_start')),
        ['closesAt'],
      ),
    ),
  }),
  /** Ends the entry window now. */
  closeDraw: action({ access: 'operator', input: onDraw }),
  runDraw: action({ access: 'operator', input: onDraw }),
};
