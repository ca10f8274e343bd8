import type { Page } from '@playwright/test';

/** react-native-web sets `dir` on every `Text` and `TextInput`. */
const TEXT_AND_ICON_SELECTOR = ':is([dir=auto], svg):visible';

/** i18n-js's missing-key marker, an unfilled placeholder, an enum value or a stringified non-value. */
const RAW_VALUE = /\[missing .*?\]|%\{\w+\}|\b[a-z]+(?:_[a-z]+)+\b|\b(?:undefined|null|NaN)\b/g;

/** Runs in the page. Returns each text or icon that crosses the side of a screen, card, button or photo. */
function filterOverflowingContent(elements: Element[]): string[] {
  const tolerancePx = 1;

  const overflowing = elements.filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(parent);
      const isHorizontalScroller = overflowX === 'auto' || overflowX === 'scroll';
      if (isHorizontalScroller) return false;

      const hasVisibleEdge = overflowX === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      const bounds = parent.getBoundingClientRect();
      const isOutside = left < bounds.left - tolerancePx || right > bounds.right + tolerancePx;
      if (hasVisibleEdge && isOutside) return true;
    }
    return false;
  });
  return overflowing.map((element) => element.textContent || element.outerHTML);
}

export const findOverflowingContent = (page: Page) =>
  page.locator(TEXT_AND_ICON_SELECTOR).evaluateAll(filterOverflowingContent);

/** Runs in the page. Returns each number with thousands separators that wraps onto a second line. */
function collectSplitNumbers(elements: Element[]): string[] {
  const textNodes = elements
    .flatMap((element) => Array.from(element.childNodes))
    .filter((node) => node instanceof Text);

  return textNodes.flatMap((node) =>
    Array.from(node.data.matchAll(/\d+(?:,\d{3})+/g)).flatMap(({ 0: digits, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + digits.length);
      const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
      return lineTops.size > 1 ? digits : [];
    }),
  );
}

export const findSplitNumbers = (page: Page) =>
  page.locator(TEXT_AND_ICON_SELECTOR).evaluateAll(collectSplitNumbers);

export async function findRawValues(page: Page): Promise<string[]> {
  const visibleText = await page.locator('body').innerText();
  return visibleText.match(RAW_VALUE) ?? [];
}
