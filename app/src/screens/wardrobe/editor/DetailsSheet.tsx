import {
  bioField,
  MAX_BIO_LENGTH,
  MAX_STYLE_TAGS,
  SIZE_KINDS,
  wardrobeStyleSchema,
} from '@danchu/domain';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { call, commit, updating } from '../../../api';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { commonText, useText } from '../../../i18n';
import { wardrobeText } from '../../../i18n/text/wardrobe';
import { useMember } from '../../../session';
import { space } from '../../../theme';

const schema = v.object({ bio: bioField, ...wardrobeStyleSchema.entries });

export function DetailsSheet({ open, onClose }: { open: boolean; onClose: () => void }) {
  const t = useText(wardrobeText);
  const common = useText(commonText);
  const { user } = useMember();
  const { styleTags, heightCm, usualSizes } = user.wardrobe;
  const form = useSchemaForm({
    schema,
    defaultValues: {
      bio: user.bio,
      styleTags: styleTags.join(', '),
      heightCm: String(heightCm ?? ''),
      usualSizes,
    },
    async onSubmit(_typed, { bio, ...style }) {
      await call('wardrobes', 'editWardrobe', style);
      if (bio !== user.bio) await commit(updating('users', user.id, { bio }));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('edit')}
      form={form}
      submitLabel={common('save')}
      open={open}
      onClose={onClose}
    >
      <TextField control={control} name="bio" label={t('bio')} countTo={MAX_BIO_LENGTH} multiline />
      <TextField
        control={control}
        name="styleTags"
        label={t('styleTags')}
        placeholder={t('styleTagsExample')}
        hint={t('styleTagsHint', { max: MAX_STYLE_TAGS })}
        autoCapitalize="none"
      />
      <View role="group" aria-label={t('fit')} style={styles.fit}>
        <TextField
          control={control}
          name="heightCm"
          label={t('height')}
          suffix="cm"
          inputMode="numeric"
          style={styles.half}
        />
        {SIZE_KINDS.map((kind) => (
          <TextField
            key={kind}
            control={control}
            name={`usualSizes.${kind}`}
            label={t(`size.${kind}`)}
            placeholder={t(`sizeExample.${kind}`)}
            autoCapitalize="characters"
            autoCorrect={false}
            style={styles.half}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fit: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.lg },
  half: { flexGrow: 1, flexBasis: '40%' },
});
