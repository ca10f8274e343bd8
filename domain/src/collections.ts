import type { AccountCollections } from './accounts';
import type { DrawCollections } from './draws';
import type { HolidayCollections } from './holidays';
import type { ItemCollections } from './items';
import type { MarketCollections } from './markets';
import type { MoneyCollections } from './money';
import type { NoticeCollections } from './notices';
import type { OperationCollections } from './operations';
import type { OrderCollections } from './orders';
import type { PromotionCollections } from './promotions';
import type { SearchCollections } from './search';
import type { TrustCollections } from './trust';
import type { WardrobeCollections } from './wardrobes';

/** Every Firestore collection, with the type of its documents. */
export type Collections = AccountCollections &
  DrawCollections &
  HolidayCollections &
  ItemCollections &
  MarketCollections &
  MoneyCollections &
  NoticeCollections &
  OperationCollections &
  OrderCollections &
  PromotionCollections &
  SearchCollections &
  TrustCollections &
  WardrobeCollections;

export type CollectionName = keyof Collections;

/** The most documents that the security rules let one client query ask for. */
export const MAX_QUERY_LIMIT = 200;

/** What may exist only once has an id made of its parts, the owner first. */
export const idOf = (...parts: (string | number)[]): string => parts.join('_');
