import type { itemActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { like, unlike } from '../services/items/likes';
import { edit, publish, remove } from '../services/items/listings';

export const itemRoutes: Routes<'items', keyof typeof itemActions> = {
  publish,
  edit,
  remove,
  like,
  unlike,
};
