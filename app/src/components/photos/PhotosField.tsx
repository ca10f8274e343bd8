import { MAX_PHOTOS } from '@danchu/domain';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { colors, layout, radius, space, useIsWide } from '../../theme';
import { Field, type Labelled } from '../forms/Field';
import { useField, type Bound } from '../forms/useField';
import { IconButton } from '../IconButton';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PhotoProblem, useUploadError } from './PhotoProblems';
import { PhotoSheet } from './PhotoSheet';
import { PhotoSources } from './PhotoSources';
import { PhotoTile } from './PhotoTile';
import { usePhotoList } from './usePhotoList';

interface Props<Typed extends FieldValues> extends Bound<Typed>, Labelled {
  max?: number;
  /** Names the first photo as the cover. */
  hasCover?: boolean;
  /** A word written on a photo. */
  tagOf?: (key: string) => string | undefined;
  /** More controls for a photo's sheet. */
  renderDetails?: (key: string) => ReactNode;
}

const NONE: string[] = [];

/** Several photos in an order. Its value is their media keys. */
export function PhotosField<Typed extends FieldValues>({
  control,
  name,
  max = MAX_PHOTOS,
  hasCover,
  tagOf,
  renderDetails,
  ...labelled
}: Props<Typed>) {
  const t = useText(photoText);
  const isWide = useIsWide();
  const { value, onChange, frameRef, error } = useField({ control, name });
  const list = usePhotoList({ control, keys: value ?? NONE, onChange, max });
  const [openKey, setOpenKey] = useState<string | null>(null);
  const isEmpty = list.photos.length === 0;

  return (
    <Field
      ref={frameRef}
      {...labelled}
      error={useUploadError(list, error)}
      aside={<Text variant="caption" tone="muted">{`${list.photos.length}/${max}`}</Text>}
    >
      <View role="group" aria-label={labelled.label} style={isEmpty ? styles.empty : styles.filled}>
        <View style={!isEmpty && styles.grid}>
          {list.photos.map((photo, index) => {
            const position = index + 1;
            const tag = tagOf?.(photo.key);
            return (
              <View
                key={photo.file?.uri ?? photo.key}
                style={[styles.cell, isWide && styles.wideCell]}
              >
                <PhotoTile
                  photo={photo}
                  position={position}
                  onRetry={list.retry}
                  ratio={layout.tileRatio}
                >
                  <Touchable
                    aria-label={t('edit', { position })}
                    onPress={() => setOpenKey(photo.key)}
                    pressedStyle={styles.pressed}
                    style={styles.tags}
                  >
                    {hasCover && index === 0 && <Tag tone="dark" label={t('cover')} />}
                    {tag ? <Tag tone="onPhoto" label={tag} /> : null}
                  </Touchable>
                </PhotoTile>
                <IconButton
                  icon={X}
                  variant="onThumbnail"
                  label={t('remove', { position })}
                  onPress={() => list.remove(photo.key)}
                  style={styles.remove}
                />
              </View>
            );
          })}
        </View>
        <PhotoSources list={list} libraryLabel={t('addPhotos')} />
      </View>
      <PhotoProblem list={list} />
      {openKey && (
        <PhotoSheet
          list={list}
          photoKey={openKey}
          hasCover={hasCover}
          onClose={() => setOpenKey(null)}
        >
          {renderDetails?.(openKey)}
        </PhotoSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 132,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strongLine,
    borderRadius: radius.photo,
    backgroundColor: colors.inset,
  },
  filled: { gap: space.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  wideCell: { width: '20%' },
  tags: { flex: 1, justifyContent: 'flex-end', gap: space.xs, padding: 6 },
  pressed: { backgroundColor: colors.shadow },
  remove: { position: 'absolute', top: 0, right: 0 },
});
