import {
  bioField,
  MAX_BIO_LENGTH,
  mediaKeyField,
  NICKNAME_LENGTH,
  nicknameField,
} from '@danchu/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { call, commit, updating } from '../../api';
import { Field } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { Input } from '../../components/forms/Input';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { PhotoField } from '../../components/photos/PhotoField';
import { showToast } from '../../components/toast';
import { useText } from '../../i18n';
import { accountText } from '../../i18n/text/account';
import { useMember } from '../../session';
import { useGo } from '../../shell/go';

/** An operator's nickname is one that members may not take, and can stay as it is. */
const schemaKeeping = (nickname: string) =>
  v.object({
    avatarKey: v.nullable(mediaKeyField),
    nickname: v.lazy((typed) => (typed === nickname ? v.string() : nicknameField)),
    bio: bioField,
  });

export function ProfileScreen() {
  const t = useText(accountText);
  const go = useGo();
  const { user, account } = useMember();
  const [schema] = useState(() => schemaKeeping(user.nickname));
  const { control, ...form } = useSchemaForm({
    schema,
    defaultValues: { avatarKey: user.avatarKey, nickname: user.nickname, bio: user.bio },
    async onSubmit(_typed, { nickname, avatarKey, bio }) {
      if (nickname !== user.nickname) await call('account', 'changeNickname', { nickname });
      if (avatarKey !== user.avatarKey) await call('account', 'changeAvatar', { avatarKey });
      await commit(updating('users', user.id, { bio }));
      showToast(t('profileSaved'));
      go.back();
    },
  });

  return (
    <FormScreen title={t('editProfile')} form={form}>
      <PhotoField control={control} name="avatarKey" label={t('avatar')} round optional />
      <TextField
        control={control}
        name="nickname"
        label={t('nickname')}
        countTo={NICKNAME_LENGTH.max}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="bio"
        label={t('bio')}
        placeholder={t('bioExample')}
        countTo={MAX_BIO_LENGTH}
        multiline
        optional
      />
      <Field label={t('email')} hint={t('emailHint')}>
        <Input label={t('email')} value={account.email} readOnly />
      </Field>
    </FormScreen>
  );
}
