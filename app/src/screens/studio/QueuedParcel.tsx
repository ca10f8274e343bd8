import { coverKeyOf, type ParcelToSend } from '@danchu/domain';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { useFormat, useText } from '../../i18n';
import { studioText } from '../../i18n/text/studio';
import { layout, radius, space } from '../../theme';

export function QueuedParcel({ parcel, onPress }: { parcel: ParcelToSend; onPress: () => void }) {
  const t = useText(studioText);
  const format = useFormat();
  const [{ listing }, ...others] = parcel.orders;
  const { title } = listing;
  const contents = others.length > 0 ? t('andMore', { title, count: others.length }) : title;
  return (
    <ListRow
      leading={
        <Photo
          mediaKey={coverKeyOf(listing)}
          ratio={layout.tileRatio}
          rounded={radius.chip}
          style={styles.photo}
        />
      }
      title={parcel.address.recipient}
      caption={`${contents}\n${t('by', { time: format.dateTime(parcel.shipByAt) })}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: space.huge } });
