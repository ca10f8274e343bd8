import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows the gateway's page, and resolves once the buyer is back, whether or not they paid. */
export async function visitPayPage(payUrl: string, returnUrl: string): Promise<void> {
  // A session of its own spares the buyer iOS's prompt about signing in to the site.
  await openAuthSessionAsync(payUrl, returnUrl, { preferEphemeralSession: true });
}
