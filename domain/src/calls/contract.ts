import type * as v from 'valibot';
import { accountActions } from '../accounts/calls';
import { drawActions, drawAdminActions } from '../draws/calls';
import { holidayAdminActions } from '../holidays/calls';
import { itemActions } from '../items/calls';
import { marketActions } from '../markets/calls';
import { bankActions, moneyAdminActions } from '../money/calls';
import { operationAdminActions } from '../operations/calls';
import { disputeAdminActions, orderActions } from '../orders/calls';
import { promotionActions, promotionAdminActions } from '../promotions/calls';
import { searchActions } from '../search/calls';
import { trustActions, trustAdminActions } from '../trust/calls';
import { wardrobeActions } from '../wardrobes/calls';
import type { Access, Action } from './action';

export const REGION = 'asia-northeast3';

/** One callable per area. Server and app both take their types from here. */
export const contract = {
  account: { ...accountActions, ...bankActions },
  items: { ...itemActions, ...searchActions },
  orders: orderActions,
  wardrobes: { ...wardrobeActions, ...marketActions, ...trustActions },
  events: { ...promotionActions, ...drawActions },
  admin: {
    ...disputeAdminActions,
    ...drawAdminActions,
    ...holidayAdminActions,
    ...moneyAdminActions,
    ...operationAdminActions,
    ...promotionAdminActions,
    ...trustAdminActions,
  },
};

type Contract = typeof contract;
export type Area = keyof Contract;
export type ActionName<A extends Area> = keyof Contract[A] & string;

type Parts<A extends Area, N extends ActionName<A>> =
  Contract[A][N] extends Action<infer Who extends Access, infer S, infer R>
    ? { access: Who; sent: v.InferInput<S>; checked: v.InferOutput<S>; result: R }
    : never;

export type AccessOf<A extends Area, N extends ActionName<A>> = Parts<A, N>['access'];
/** What a client sends, as people type it. */
export type Fields<A extends Area, N extends ActionName<A>> = Parts<A, N>['sent'];
/** What a service receives, checked and cleaned. */
export type Input<A extends Area, N extends ActionName<A>> = Parts<A, N>['checked'];
export type Result<A extends Area, N extends ActionName<A>> = Parts<A, N>['result'];
