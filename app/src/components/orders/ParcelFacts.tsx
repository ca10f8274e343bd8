import { CARRIERS, trackingUrl, type Parcel } from '@danchu/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale, useText } from '../../i18n';
import { trackingText } from '../../i18n/text/tracking';
import { space } from '../../theme';
import { Button } from '../Button';
import { openExternalUrl } from '../externalLinks';
import { FactRow } from '../FactRow';

/** Its children are further small buttons. */
export function ParcelFacts({ parcel, children }: { parcel: Parcel; children?: ReactNode }) {
  const t = useText(trackingText);
  const locale = useLocale();
  return (
    <>
      <FactRow label={t('carrier')} value={CARRIERS[parcel.carrier].name[locale]} />
      <FactRow label={t('trackingNo')} value={parcel.trackingNo} mono />
      <View style={styles.buttons}>
        <Button
          label={t('track')}
          icon={ExternalLink}
          variant="secondary"
          small
          onPress={() => openExternalUrl(trackingUrl(parcel))}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
