import { currentLocale } from '../../i18n';
import { sharingText } from '../../i18n/text/sharing';
import { showToast } from '../toast';
import { copyText } from './copyText';

/** Many browsers have no share sheet, and all have a clipboard. */
export async function shareLink(url: string): Promise<void> {
  await copyText(url);
  showToast(sharingText.in[currentLocale()]('copied'));
}
