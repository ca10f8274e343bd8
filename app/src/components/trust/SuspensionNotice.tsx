import { useRead } from '../../api';
import { suspensionOf } from '../../api/queries/trust';
import { useText } from '../../i18n';
import { sellerRecordText } from '../../i18n/text/sellerRecord';
import { useServices } from '../../integrations/services';
import { useMe } from '../../session';
import { openExternalUrl } from '../externalLinks';
import { StatusMessage } from '../StatusMessage';
import { Text } from '../Text';

/** Tells a suspended member what happened and why. For anyone else it draws and reads nothing. */
export function SuspensionNotice() {
  const t = useText(sellerRecordText);
  const { contactEmail } = useServices().settings;
  const me = useMe();
  const suspension = useRead(me?.record.suspended ? suspensionOf(me.id) : null, {
    live: true,
    keep: true,
  }).data;
  if (!suspension) return null;

  return (
    <StatusMessage
      tone="danger"
      title={t(`suspension.${suspension.state}`)}
      message={t(`effects.${suspension.state}`)}
      action={{
        label: t('contact'),
        onPress: () => openExternalUrl(`mailto:${contactEmail}`),
      }}
    >
      <Text variant="captionStrong" tone="danger">
        {t('reason', { reason: suspension.reason })}
      </Text>
    </StatusMessage>
  );
}
