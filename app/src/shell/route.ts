import type { Access } from '@danchu/domain';
import type { ComponentType } from 'react';

export type RouteAccess = Exclude<Access, 'signed_in'>;

export interface Route<Params> {
  /** `:name` parts are params, and so is the query string. They arrive unchecked, as strings. */
  path: string;
  access: RouteAccess;
  /** The screen takes the params as its props. */
  load(): Promise<ComponentType<[Params] extends [undefined] ? object : NonNullable<Params>>>;
  /** Carries the params' type; it has no value at run time. */
  params?: [Params];
}

/** An area's routes, from each name to its params, or to `undefined` for none. */
export type Routes<ParamsByName> = { [Name in keyof ParamsByName]: Route<ParamsByName[Name]> };
