import { call, useAction } from '../../api';
import { useText } from '../../i18n';
import { reportText } from '../../i18n/text/reports';
import { showError, showToast } from '../toast';

export function useUnblock(sellerId: string) {
  const t = useText(reportText);
  return useAction(
    async () => {
      await call('wardrobes', 'unblock', { sellerId });
      showToast(t('unblocked'));
    },
    { onError: showError },
  );
}
