import { MAX_ADDRESSES, type Address, type PostalAddress } from '@danchu/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../../i18n';
import { addressText } from '../../i18n/text/addresses';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Checkbox } from '../Checkbox';
import { ReadView } from '../ReadView';
import { AddressLines, streetOf } from './AddressLines';
import { AddressSheet } from './AddressSheet';
import { useAddressBook } from './useAddressBook';

interface Props {
  value: Address | null;
  onChange: (address: Address) => void;
  /** The saved address that equals it is chosen before the default. */
  preferred?: PostalAddress | null;
}

const isSamePlace = (a: PostalAddress, b: PostalAddress) =>
  a.recipient === b.recipient && a.phone === b.phone && streetOf(a) === streetOf(b);

function Picker({ book, value, preferred, onChange }: Props & { book: Address[] }) {
  const t = useText(addressText);
  const common = useText(commonText);
  const [isChoosing, setIsChoosing] = useState(false);
  const [editing, setEditing] = useState<Address | 'new' | null>(null);

  const chosen =
    book.find(({ id }) => id === value?.id) ??
    book.find((address) => preferred && isSamePlace(address, preferred)) ??
    book[0];
  const report = useEffectEvent(onChange);
  useEffect(() => {
    if (chosen) report(chosen);
  }, [chosen]);

  function choose(address: Address) {
    onChange(address);
    setIsChoosing(false);
  }

  const add = book.length < MAX_ADDRESSES && (
    <Button label={t('add')} icon={Plus} variant="secondary" onPress={() => setEditing('new')} />
  );

  return (
    <>
      {!chosen && add}
      {chosen && isChoosing && (
        <Card>
          <View role="radiogroup" aria-label={t('choose')}>
            {book.map((address) => (
              <Checkbox
                key={address.id}
                radio
                label={address.recipient}
                caption={streetOf(address)}
                value={address === chosen}
                onChange={() => choose(address)}
              />
            ))}
          </View>
          {add}
        </Card>
      )}
      {chosen && !isChoosing && (
        <Card>
          <AddressLines address={chosen} />
          <View style={styles.actions}>
            <Button
              label={t('change')}
              aria-label={t('changeAddress')}
              variant="secondary"
              small
              onPress={() => setIsChoosing(true)}
            />
            <Button
              label={common('edit')}
              aria-label={t('edit')}
              variant="secondary"
              small
              onPress={() => setEditing(chosen)}
            />
          </View>
        </Card>
      )}
      {editing && (
        <AddressSheet
          book={book}
          address={editing}
          onSaved={choose}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

/** Shows the chosen address, at first the default, and lets the member change, add or edit in place. */
export function AddressPicker(props: Props) {
  return <ReadView read={useAddressBook()}>{(book) => <Picker book={book} {...props} />}</ReadView>;
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: space.sm } });
