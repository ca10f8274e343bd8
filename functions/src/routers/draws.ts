import type { drawActions, drawAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { enter } from '../services/draws/entries';
import { runDraw } from '../services/draws/run';
import { closeDraw, saveDraw } from '../services/draws/schedule';

export const drawRoutes: Routes<'events', keyof typeof drawActions> = { enter };

export const drawAdminRoutes: Routes<'admin', keyof typeof drawAdminActions> = {
  saveDraw,
  closeDraw,
  runDraw,
};
