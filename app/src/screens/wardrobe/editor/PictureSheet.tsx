import { mediaKeyField } from '@danchu/domain';
import * as v from 'valibot';
import { call } from '../../../api';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { PhotoField } from '../../../components/photos/PhotoField';
import { commonText, useText } from '../../../i18n';
import { wardrobeText } from '../../../i18n/text/wardrobe';
import { useMember } from '../../../session';
import { COVER_SHAPE } from '../WardrobeCover';

const PREVIEWS = { cover: { ratio: COVER_SHAPE.aspectRatio }, avatar: { round: true } };

const schema = v.object({ key: v.nullable(mediaKeyField) });

export function PictureSheet({ part, onClose }: { part: 'cover' | 'avatar'; onClose: () => void }) {
  const t = useText(wardrobeText);
  const common = useText(commonText);
  const { user } = useMember();
  const form = useSchemaForm({
    schema,
    defaultValues: { key: part === 'cover' ? user.wardrobe.coverKey : user.avatarKey },
    async onSubmit({ key }) {
      if (part === 'cover') await call('wardrobes', 'editWardrobe', { coverKey: key });
      else await call('account', 'changeAvatar', { avatarKey: key });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(`change.${part}`)}
      form={form}
      submitLabel={common('save')}
      open
      discardsOnClose
      onClose={onClose}
    >
      <PhotoField
        control={form.control}
        name="key"
        label={t(`photo.${part}`)}
        {...PREVIEWS[part]}
      />
    </FormSheet>
  );
}
