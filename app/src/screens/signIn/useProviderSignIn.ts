import { useLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useAction } from '../../api';
import { signInWithProvider } from '../../api/auth';
import { keptOnDevice, useKept } from '../../device/kept';
import type { ProviderName, ProviderSettings } from '../../integrations/settings';
import {
  attemptSchema,
  createAttempt,
  getProofFromRedirect,
  getReturnUrl,
  type Attempt,
} from './providerAuth';

/**
 * Signs in on a provider's page. The attempt is stored on the device, because Android can kill the
 * app behind the browser, and then delivers the redirect as an ordinary deep link.
 */
export function useProviderSignIn(name: ProviderName, settings: ProviderSettings) {
  const [storedAttempt, storeAttempt] = useKept(keptOnDevice(`signIn/${name}`, attemptSchema));
  // One action runs both paths, so a redirect that reaches both is redeemed once.
  const { run, isPending, error } = useAction((task: () => Promise<void>) => task());

  async function completeAttempt(attempt: Attempt, redirectUrl: string) {
    storeAttempt(null);
    const proof = await getProofFromRedirect(settings, attempt, redirectUrl);
    if (proof) await signInWithProvider(name, proof);
  }

  async function startAttempt() {
    const { attempt, authUrl } = await createAttempt(name, settings);
    storeAttempt(attempt);
    const result = await openAuthSessionAsync(authUrl, getReturnUrl(settings));
    if (result.type === 'success') await completeAttempt(attempt, result.url);
  }

  const linkUrl = useLinkingURL();
  const resumeAttempt = useEffectEvent((url: string) => {
    if (storedAttempt && url.includes(storedAttempt.id))
      void run(() => completeAttempt(storedAttempt, url));
  });
  useEffect(() => {
    // In a browser the redirect loads in a pop-up, whose opener redeems it.
    if (linkUrl && Platform.OS !== 'web') resumeAttempt(linkUrl);
  }, [linkUrl]);

  return { run: () => run(startAttempt), isPending, error };
}
