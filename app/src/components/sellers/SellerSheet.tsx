import { NEW_SELLER_SALES, TRUSTED_RULE, type User, type VerifiedHandle } from '@danchu/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { commonText, useFormat, useText } from '../../i18n';
import { sellerText } from '../../i18n/text/sellers';
import { Divider } from '../Divider';
import { BrassButton } from '../Logo';
import { Sheet, type SheetProps } from '../Sheet';
import { StatusMessage } from '../StatusMessage';
import { Text } from '../Text';
import { RecordFacts } from './RecordFacts';
import { Signal, SIGNAL_ICON_SIZE } from './Signal';
import { standingOf } from './standing';
import { StandingIcon } from './StandingIcon';
import { VerifiedHandleLink } from './VerifiedHandleLink';

function VerifiedSignal({ verified }: { verified: VerifiedHandle }) {
  const t = useText(sellerText);
  const common = useText(commonText);
  const date = useFormat().date(verified.verifiedAt);
  return (
    <Signal
      icon={<BrassButton size={SIGNAL_ICON_SIZE} />}
      title={common('verified')}
      body={t('verifiedBody', { date })}
    >
      <VerifiedHandleLink verified={verified} />
    </Signal>
  );
}

/** Explains each signal on a seller's card, and the escrow promise. */
export function SellerSheet({
  seller,
  ...sheet
}: { seller: User } & Pick<SheetProps, 'open' | 'onClose'>) {
  const t = useText(sellerText);
  const standing = standingOf(seller.record);
  const meanings = {
    suspended: t('suspendedBody'),
    trusted: t('trustedBody', TRUSTED_RULE),
    new: t('newBody', { count: NEW_SELLER_SALES }),
  };

  return (
    <Sheet {...sheet} title={t('about')}>
      <StatusMessage icon={LockKeyhole} title={t('escrowTitle')} message={t('escrowBody')} />
      {seller.verified && standing !== 'suspended' && <VerifiedSignal verified={seller.verified} />}
      {standing !== 'established' && (
        <Signal
          icon={<StandingIcon standing={standing} />}
          title={t(`standing.${standing}`)}
          body={meanings[standing]}
        />
      )}
      <Divider />
      <RecordFacts seller={seller} />
      <Divider />
      <Text variant="caption" tone="muted">
        {t('fromRecords')}
      </Text>
    </Sheet>
  );
}
