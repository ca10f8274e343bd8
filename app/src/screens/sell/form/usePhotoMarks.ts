import type { PhotoMark } from '@danchu/domain';
import { useController, useWatch } from 'react-hook-form';
import type { SectionProps } from './values';

export function usePhotoMarks({ control }: SectionProps) {
  const photoKeys = useWatch({ control, name: 'photoKeys' });
  const { value, onChange } = useController({ control, name: 'evidence.markedPhotos' }).field;
  const marked = (value ?? []).filter(({ key }) => photoKeys.includes(key));
  const markOf = (photoKey: string) => marked.find(({ key }) => key === photoKey)?.mark;

  return {
    markOf,
    has: (wanted: PhotoMark) => marked.some(({ mark }) => mark === wanted),
    toggle(key: string, mark: PhotoMark) {
      const others = marked.filter((photo) => photo.key !== key);
      onChange(markOf(key) === mark ? others : [...others, { key, mark }]);
    },
  };
}
