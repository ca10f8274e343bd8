import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';
import { call } from '../../api';
import { useText } from '../../i18n';
import { reportText } from '../../i18n/text/reports';
import { useAccount, useMemberAction } from '../../session';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { showToast } from '../toast';
import { ReportSheet } from './ReportSheet';
import { useUnblock } from './useUnblock';

interface Props {
  subject: 'item' | 'seller';
  subjectId: string;
  sellerId: string;
}

type Step = 'menu' | 'item' | 'seller' | 'block';

/** The "⋯" on an item or wardrobe. */
export function ReportMenu({ subject, subjectId, sellerId }: Props) {
  const t = useText(reportText);
  const [step, setStep] = useState<Step | null>(null);
  const choose = useMemberAction((_member, chosen: Step) => setStep(chosen));
  const isBlocked = useAccount()?.blockedIds.includes(sellerId);
  const unblocking = useUnblock(sellerId);
  const sheetFor = (own: Step) => ({ open: step === own, onClose: () => setStep(null) });

  async function block() {
    await call('wardrobes', 'block', { sellerId });
    showToast(t('blocked'));
  }

  function unblock() {
    setStep(null);
    return unblocking.run();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('menu')} onPress={() => setStep('menu')} />
      <Sheet {...sheetFor('menu')} title={t('menu')}>
        <View>
          {subject === 'item' && (
            <ListRow icon={Flag} title={t('report.item')} onPress={() => choose('item')} />
          )}
          <ListRow icon={UserX} title={t('report.seller')} onPress={() => choose('seller')} />
          <ListRow
            icon={Ban}
            title={t(isBlocked ? 'unblock' : 'block')}
            onPress={isBlocked ? unblock : () => choose('block')}
          />
        </View>
      </Sheet>
      {subject === 'item' && (
        <ReportSheet {...sheetFor('item')} subject="item" subjectId={subjectId} />
      )}
      <ReportSheet {...sheetFor('seller')} subject="seller" subjectId={sellerId} />
      <ConfirmSheet
        {...sheetFor('block')}
        title={t('blockTitle')}
        message={t('blockBody')}
        confirmLabel={t('block')}
        danger
        onConfirm={block}
      />
    </>
  );
}
