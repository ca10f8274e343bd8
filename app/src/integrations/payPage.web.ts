/**
 * Leaves for the gateway's page, since browsers block a pop-up that opens after a call.
 * It resolves only if Back restores this page; the gateway's own return starts the app afresh.
 */
export function visitPayPage(payUrl: string): Promise<void> {
  window.location.assign(payUrl);
  return new Promise((resolve) =>
    window.addEventListener('pageshow', () => resolve(), { once: true }),
  );
}
