import Download from 'lucide-react-native/icons/download';
import { call, useAction, useOnline } from '../../api';
import { Button } from '../../components/Button';
import { showError } from '../../components/toast';
import { useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { saveCsv } from './saveCsv';

export function ExportButton() {
  const t = useText(studioText);
  const isOnline = useOnline();
  const exporting = useAction(
    async () => {
      const { fileName, csv } = await call('wardrobes', 'exportParcels', {});
      await saveCsv(fileName, csv);
    },
    { onError: showError },
  );
  return (
    <Button
      small
      variant="quiet"
      icon={Download}
      label={t('exportCsv')}
      busy={exporting.isPending}
      disabled={!isOnline}
      onPress={exporting.run}
    />
  );
}
