import { setStringAsync } from 'expo-clipboard';
import { currentLocale } from '../../i18n';
import { sharingText } from '../../i18n/text/sharing';
import { showToast } from '../toast';

/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareLink(url: string): Promise<void> {
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard');
  showToast(sharingText.in[currentLocale()]('copied'));
}
