import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { usePages } from '../../../api';
import { allDraws } from '../../../api/queries/draws';
import { Button } from '../../../components/Button';
import { DrawRow } from '../../../components/draws/DrawRow';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useText } from '../../../i18n';
import { adminText } from '../../../i18n/text/admin';
import { adminDrawText } from '../../../i18n/text/adminDraws';
import { useGo } from '../../../shell/go';

export function DrawsScreen() {
  const t = useText(adminDrawText);
  const go = useGo();
  return (
    <Screen
      title={useText(adminText)('draws')}
      width="form"
      scroll={false}
      footer={<Button label={t('create')} icon={Plus} onPress={() => go.to('AdminDrawForm')} />}
    >
      <PagedList
        pages={usePages(allDraws, { live: true })}
        renderItem={(draw) => (
          <DrawRow draw={draw} onPress={() => go.to('AdminDraw', { drawId: draw.id })} />
        )}
        empty={<EmptyState icon={Gift} title={t('none')} body={t('noneBody')} />}
      />
    </Screen>
  );
}
