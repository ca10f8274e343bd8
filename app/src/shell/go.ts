import { createContext, use } from 'react';
import type { RouteName, RouteParams } from './routes';

/** A route's name, and its params unless it can do without. */
export type Destination = {
  [Name in RouteName]: undefined extends RouteParams<Name>
    ? [name: Name, params?: RouteParams<Name>]
    : object extends RouteParams<Name>
      ? [name: Name, params?: RouteParams<Name>]
      : [name: Name, params: RouteParams<Name>];
}[RouteName];

export interface Go {
  /** Opens a screen over this one, or returns to a tab. Without params, the tab keeps its own. */
  to(...destination: Destination): void;
  /** The same, but Back skips this screen. */
  replace(...destination: Destination): void;
  /** Returns to that screen if it is underneath, and otherwise replaces this one with it. */
  backTo(...destination: Destination): void;
  /** With nothing underneath, it leads Home. */
  back(): void;
  /** Opens a path such as `/orders/abc`. */
  open(path: string): void;
  /** The path of the focused screen, in the form that `open` accepts. */
  getPath(): string;
}

export const GoContext = createContext<Go | null>(null);

export function useGo(): Go {
  const go = use(GoContext);
  if (!go) throw new Error('useGo needs the app’s root above it');
  return go;
}
