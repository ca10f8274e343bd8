import type { wardrobeActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const wardrobeRoutes: Routes<'wardrobes', keyof typeof wardrobeActions> = {};
