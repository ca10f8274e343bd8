import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { radius, space } from '../../theme';
import { Field, type Labelled } from '../forms/Field';
import { useField, type Bound } from '../forms/useField';
import { IconButton } from '../IconButton';
import { PhotoProblem, useUploadError } from './PhotoProblems';
import { PhotoSources } from './PhotoSources';
import { PhotoTile } from './PhotoTile';
import { usePhotoList } from './usePhotoList';

interface Props<Typed extends FieldValues> extends Bound<Typed>, Labelled {
  /** The preview's width over its height. */
  ratio?: number;
  /** For an avatar. */
  round?: boolean;
}

/** One photo. Its value is a media key, or null. */
export function PhotoField<Typed extends FieldValues>({
  control,
  name,
  round,
  ratio = round ? 1 : 16 / 9,
  ...labelled
}: Props<Typed>) {
  const t = useText(photoText);
  const { value, onChange, frameRef, error } = useField({ control, name });
  const keys = useMemo((): string[] => (value ? [value] : []), [value]);
  const list = usePhotoList({ control, keys, max: 1, onChange: ([key = null]) => onChange(key) });
  const [photo] = list.photos;

  return (
    <Field ref={frameRef} {...labelled} error={useUploadError(list, error)}>
      <View role="group" aria-label={labelled.label} style={styles.parts}>
        {photo && (
          <PhotoTile
            photo={photo}
            position={1}
            onRetry={list.retry}
            ratio={ratio}
            rounded={round ? radius.pill : radius.photo}
            style={round ? styles.round : styles.wide}
          />
        )}
        <PhotoSources list={list} libraryLabel={t('choosePhoto')}>
          {photo && (
            <IconButton
              icon={Trash}
              variant="outlined"
              label={t('removeOnly')}
              onPress={() => list.remove(photo.key)}
            />
          )}
        </PhotoSources>
        <PhotoProblem list={list} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  round: { width: 104 },
  wide: { maxWidth: 420 },
});
