import type { marketActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';

export const marketRoutes: Routes<'wardrobes', keyof typeof marketActions> = {};
