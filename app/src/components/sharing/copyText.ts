import { setStringAsync } from 'expo-clipboard';

/** Rejects if the text was not copied. `setStringAsync` resolves with false in that case. */
export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('Clipboard access was denied');
}
