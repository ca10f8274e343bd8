import { MAX_ADDRESSES, type Address } from '@danchu/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressLines } from '../../components/addresses/AddressLines';
import { AddressSheet } from '../../components/addresses/AddressSheet';
import { deleteAddress, useAddressBook } from '../../components/addresses/useAddressBook';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonText, useText } from '../../i18n';
import { addressText } from '../../i18n/text/addresses';
import { space } from '../../theme';

interface CardProps {
  address: Address;
  onEdit: (address: Address) => void;
  onDelete: (address: Address) => void;
}

function AddressCard({ address, onEdit, onDelete }: CardProps) {
  const t = useText(addressText);
  const common = useText(commonText);
  const { recipient } = address;
  return (
    <Card role="listitem">
      <AddressLines address={address} />
      <View style={styles.actions}>
        <Button
          label={common('edit')}
          aria-label={t('editOf', { recipient })}
          variant="secondary"
          small
          onPress={() => onEdit(address)}
        />
        <Button
          label={common('delete')}
          aria-label={t('deleteOf', { recipient })}
          variant="quiet"
          small
          onPress={() => onDelete(address)}
        />
      </View>
    </Card>
  );
}

export function AddressesScreen() {
  const t = useText(addressText);
  const read = useAddressBook();
  const book = read.data ?? [];
  const [editing, setEditing] = useState<Address | 'new' | null>(null);
  const [doomed, setDoomed] = useState<Address | null>(null);
  const isFull = book.length >= MAX_ADDRESSES;
  const add = { label: t('add'), icon: Plus, disabled: isFull, onPress: () => setEditing('new') };

  return (
    <Screen title={t('title')} width="form" footer={book.length > 0 && <Button {...add} />}>
      <ReadView
        read={read}
        empty={<EmptyState icon={MapPin} title={t('none')} body={t('noneBody')} action={add} />}
      >
        {(addresses) => (
          <>
            <View role="list" style={styles.list}>
              {addresses.map((address) => (
                <AddressCard
                  key={address.id}
                  address={address}
                  onEdit={setEditing}
                  onDelete={setDoomed}
                />
              ))}
            </View>
            <Text variant="caption" tone="muted">
              {isFull ? t('full', { count: MAX_ADDRESSES }) : t('privacy')}
            </Text>
          </>
        )}
      </ReadView>
      {editing && <AddressSheet book={book} address={editing} onClose={() => setEditing(null)} />}
      {doomed && (
        <ConfirmSheet
          open
          danger
          title={t('deleteTitle')}
          message={t('deleteBody')}
          confirmLabel={t('deleteConfirm')}
          onConfirm={() => deleteAddress(book, doomed)}
          onClose={() => setDoomed(null)}
        >
          <Card>
            <AddressLines address={doomed} />
          </Card>
        </ConfirmSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  actions: { flexDirection: 'row', gap: space.sm },
});
