import { Refusal } from '@danchu/domain';
import { useLayoutEffect, useRef, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useKept } from '../../device/kept';
import { useServices } from '../../integrations/services';
import { useGo } from '../../shell/go';
import { encodePhoto, type EncodedPhoto, type Picture } from './encodePhoto';
import { pickPhotos, type PhotoSource } from './pickPhotos';
import { PICKER_ORIGIN, useRecoveredPhotos } from './recoveredPhotos';
import { isPending, localCopyOf, newPendingKey, uploadPhoto } from './uploads';
import { useUnsavedUploads } from './useUnsavedUploads';

export interface ListedPhoto {
  key: string;
  file?: EncodedPhoto;
  progress?: number;
  failed?: boolean;
}

/** Why the last picture was not added. */
type Problem = Refusal | 'notAPicture' | 'cameraUnavailable' | `${PhotoSource}Denied`;

interface Options<Typed extends FieldValues> {
  control: Control<Typed>;
  keys: string[];
  onChange: (keys: string[]) => void;
  /** With 1, a new photo takes the old one's place. */
  max: number;
}

/** Picks, encodes and uploads the photos behind a list of media keys. */
export function usePhotoList<Typed extends FieldValues>({
  control,
  keys,
  onChange,
  max,
}: Options<Typed>) {
  const { media } = useServices();
  const go = useGo();
  const [, setPickerOrigin] = useKept(PICKER_ORIGIN);
  const unsaved = useUnsavedUploads(control);
  const [uploads, setUploads] = useState<Record<string, ListedPhoto>>({});
  const [problem, setProblem] = useState<Problem | null>(null);

  // Uploads end in any order, often several between two renders.
  const latest = useRef(keys);
  useLayoutEffect(() => {
    latest.current = keys;
  }, [keys]);

  /** `restorableKeys` leave the list but stay in the media store until the next change. */
  function change(next: string[], restorableKeys: string[] = []) {
    latest.current = next;
    onChange(next);
    unsaved.deleteAllBut([...next, ...restorableKeys]);
  }

  function replace(key: string, ...replacements: string[]) {
    if (!latest.current.includes(key)) return unsaved.deleteAllBut(latest.current);
    change(latest.current.flatMap((listed) => (listed === key ? replacements : listed)));
  }

  async function upload({ key, file }: ListedPhoto) {
    if (!media || !file) return;
    const report = (state: Partial<ListedPhoto>) =>
      setUploads((all) => ({ ...all, [key]: { key, file, ...state } }));
    report({ progress: 0 });
    try {
      const storedKey = await uploadPhoto(media, file, {
        onProgress: (progress) => report({ progress }),
      });
      unsaved.add(storedKey);
      replace(key, storedKey);
    } catch {
      report({ failed: true });
    }
  }

  async function add(pictures: Picture[]) {
    if (pictures.length === 0) return;
    const [kept, displaced] =
      max === 1 ? [[], latest.current.filter((key) => !isPending(key))] : [latest.current, []];
    const added = pictures
      .slice(0, max - kept.length)
      .map((picture) => ({ picture, key: newPendingKey() }));
    if (added.length < pictures.length) setProblem(new Refusal('too_many_photos', { max }));
    change([...kept, ...added.map(({ key }) => key)], displaced);

    // One at a time: ten decoded camera photos would take half a gigabyte.
    for (const { picture, key } of added) {
      try {
        void upload({ key, file: await encodePhoto(picture) });
      } catch {
        replace(key, ...displaced);
        setProblem('notAPicture');
      }
    }
  }

  async function pick(source: PhotoSource) {
    const room = max === 1 ? 1 : max - latest.current.length;
    if (room <= 0) return setProblem(new Refusal('too_many_photos', { max }));
    setProblem(null);
    setPickerOrigin(go.getPath());
    try {
      const picked = await pickPhotos(source, { room, max }).finally(() => setPickerOrigin(null));
      if (picked === 'denied') setProblem(`${source}Denied`);
      else await add(picked);
    } catch {
      setProblem(source === 'camera' ? 'cameraUnavailable' : 'notAPicture');
    }
  }

  useRecoveredPhotos(add);

  return {
    photos: keys.map((key): ListedPhoto => uploads[key] ?? { key, file: localCopyOf(key) }),
    isConnected: media !== undefined,
    problem,
    pick,
    retry: upload,
    remove(key: string) {
      setProblem(null);
      replace(key);
    },
    move(key: string, index: number) {
      const others = latest.current.filter((listed) => listed !== key);
      change([...others.slice(0, index), key, ...others.slice(index)]);
    },
  };
}

export type PhotoList = ReturnType<typeof usePhotoList>;
