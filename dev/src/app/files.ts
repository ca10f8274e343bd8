import { File, Paths } from 'expo-file-system';
import type { Copies } from './mediaStore';

export const readFile = (uri: string): Promise<ArrayBuffer> => new File(uri).arrayBuffer();

const copyOf = (key: string) => new File(Paths.document, `media-${key.replace('/', '-')}`);

export const copies: Copies | undefined = {
  keep: async (key, { uri }) => new File(uri).copy(copyOf(key)),
  uriOf(key) {
    const copy = copyOf(key);
    return copy.exists ? copy.uri : undefined;
  },
  drop(key) {
    const copy = copyOf(key);
    if (copy.exists) copy.delete();
  },
};
