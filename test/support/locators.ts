import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const getButton = (scope: Scope, name: Name) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope: Scope, name: Name) =>
  scope.getByRole('textbox', { name, exact: true });

export const getTile = (scope: Scope, name: Name) =>
  scope.getByRole('group', { name, exact: true });

/** A link in the tab bar or sidebar. `name` matches a substring, because a badge extends it. */
export const getTabLink = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('link', { name });

/** Excludes the screens lower in the navigation stack, which stay in the DOM while hidden. */
export const getText = (page: Page, text: Name) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
