import { drawAdminActions, MAX_WINNERS, type Draw } from '@danchu/domain';
import uuid from 'react-native-uuid';
import { call, serverNow, useRead } from '../../../api';
import { drawById } from '../../../api/queries/draws';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { PhotosField } from '../../../components/photos/PhotosField';
import { uploadThumbnail } from '../../../components/photos/uploads';
import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { showToast } from '../../../components/toast';
import { commonText, useText } from '../../../i18n';
import { adminDrawText } from '../../../i18n/text/adminDraws';
import { drawText } from '../../../i18n/text/draws';
import { useServices } from '../../../integrations/services';
import { useGo } from '../../../shell/go';

export function DrawFormScreen({ drawId }: { drawId?: string }) {
  const t = useText(adminDrawText);
  const read = useRead(drawId ? drawById(drawId) : null);
  if (drawId && !read.data) return <PlaceholderScreen title={t('edit')} read={read} />;
  return <DrawForm stored={read.data ?? undefined} />;
}

function DrawForm({ stored }: { stored?: Draw }) {
  const t = useText(adminDrawText);
  const word = useText(drawText);
  const common = useText(commonText);
  const go = useGo();
  const { media } = useServices();

  function thumbnailOf([cover]: string[]) {
    if (!cover || !media) return null;
    return cover === stored?.photoKeys[0] ? stored.thumbnailKey : uploadThumbnail(media, cover);
  }

  const form = useSchemaForm({
    schema: drawAdminActions.saveDraw.input,
    defaultValues: {
      id: uuid.v4(),
      title: '',
      prizeDescription: '',
      photoKeys: [],
      winnersCount: 1,
      ...stored,
      opensAt: (stored?.opensAt ?? serverNow()).toISOString(),
      closesAt: stored?.closesAt.toISOString(),
    },
    async onSubmit(typed) {
      await call('admin', 'saveDraw', {
        ...typed,
        thumbnailKey: await thumbnailOf(typed.photoKeys),
      });
      showToast(common('saved'));
      go.backTo('AdminDraw', { drawId: typed.id });
    },
  });
  const { control } = form;

  return (
    <FormScreen title={t(stored ? 'edit' : 'create')} form={form}>
      <PhotosField control={control} name="photoKeys" label={t('photos')} hasCover />
      <TextField control={control} name="title" label={t('title')} />
      <TextField control={control} name="prizeDescription" label={t('prize')} multiline />
      <TextField
        control={control}
        name="winnersCount"
        label={t('winnersCount')}
        hint={t('winnersHint', { max: MAX_WINNERS })}
        inputMode="numeric"
      />
      <DateTimeField control={control} name="opensAt" label={word('opens')} />
      <DateTimeField control={control} name="closesAt" label={word('closes')} />
    </FormScreen>
  );
}
