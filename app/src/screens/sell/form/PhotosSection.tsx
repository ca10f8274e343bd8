import { PHOTO_MARKS } from '@danchu/domain';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { PhotosField } from '../../../components/photos/PhotosField';
import { StatusMessage } from '../../../components/StatusMessage';
import { photoMarkText, useText } from '../../../i18n';
import { sellText } from '../../../i18n/text/sell';
import { usePhotoMarks } from './usePhotoMarks';
import type { SectionProps } from './values';

export function PhotosSection({ control }: SectionProps) {
  const t = useText(sellText);
  const markName = useText(photoMarkText);
  const marks = usePhotoMarks({ control });
  const hasPhotos = useWatch({ control, name: 'photoKeys' }).length > 0;
  const receiptWarning = <StatusMessage tone="warning" message={t('receiptWarning')} />;

  return (
    <>
      <PhotosField
        control={control}
        name="photoKeys"
        label={t('photos')}
        hint={t(hasPhotos ? 'photosHint' : 'noPhotosHint')}
        hasCover
        tagOf={(key) => {
          const mark = marks.markOf(key);
          return mark && markName(mark);
        }}
        renderDetails={(key) => (
          <Field label={t('markQuestion')} optional>
            <ChipRow wrap>
              {PHOTO_MARKS.map((mark) => (
                <Chip
                  key={mark}
                  label={markName(mark)}
                  selected={marks.markOf(key) === mark}
                  onPress={() => marks.toggle(key, mark)}
                />
              ))}
            </ChipRow>
            {marks.markOf(key) === 'receipt' && receiptWarning}
          </Field>
        )}
      />
      {marks.has('receipt') && receiptWarning}
    </>
  );
}
