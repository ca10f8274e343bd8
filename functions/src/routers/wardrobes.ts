import type { wardrobeActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { markAllRead } from '../services/notifications/markRead';
import { findInfluencers } from '../services/wardrobes/directory';
import { editWardrobe, pin } from '../services/wardrobes/editing';
import { follow, markSeen, mute, unfollow } from '../services/wardrobes/follows';

export const wardrobeRoutes: Routes<'wardrobes', keyof typeof wardrobeActions> = {
  follow,
  unfollow,
  mute,
  markSeen,
  editWardrobe,
  pin,
  findInfluencers,
  markAllRead,
};
