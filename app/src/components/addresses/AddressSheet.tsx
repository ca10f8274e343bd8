import { postalAddressSchema, type Address } from '@danchu/domain';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { useText } from '../../i18n';
import { addressText } from '../../i18n/text/addresses';
import { useMember } from '../../session';
import { FormSheet } from '../forms/FormSheet';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { useSchemaForm } from '../forms/useSchemaForm';
import { saveAddress } from './useAddressBook';

const schema = v.object({ ...postalAddressSchema.entries, isDefault: v.boolean() });
const BLANK = { recipient: '', phone: '', postcode: '', line1: '', line2: '' };

interface Props {
  book: Address[];
  address: Address | 'new';
  onSaved?: (address: Address) => void;
  onClose: () => void;
}

/** Adds or edits an address. It is open for as long as it is mounted. */
export function AddressSheet({ book, address, onSaved, onClose }: Props) {
  const t = useText(addressText);
  const userId = useMember().user.id;
  const [original] = useState<Address>(() =>
    address === 'new' ? { ...BLANK, id: uuid.v4(), userId, isDefault: book.length === 0 } : address,
  );
  const { control, ...form } = useSchemaForm({
    schema,
    defaultValues: original,
    async onSubmit(_typed, checked) {
      const saved = { ...checked, id: original.id, userId };
      await saveAddress(book, saved);
      onSaved?.(saved);
      onClose();
    },
  });

  return (
    <FormSheet
      open
      title={t(address === 'new' ? 'add' : 'edit')}
      form={form}
      submitLabel={t('save')}
      discardsOnClose
      onClose={onClose}
    >
      <TextField control={control} name="recipient" label={t('recipient')} autoComplete="name" />
      <TextField
        control={control}
        name="phone"
        label={t('phone')}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="postcode"
        label={t('postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <TextField
        control={control}
        name="line1"
        label={t('line1')}
        placeholder={t('line1Example')}
        autoComplete="address-line1"
      />
      <TextField
        control={control}
        name="line2"
        label={t('line2')}
        placeholder={t('line2Example')}
        autoComplete="address-line2"
        optional
        onSubmitEditing={form.submit}
      />
      {!original.isDefault && (
        <SwitchField control={control} name="isDefault" label={t('makeDefault')} checkbox />
      )}
    </FormSheet>
  );
}
