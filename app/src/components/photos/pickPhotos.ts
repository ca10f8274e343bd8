import * as ImagePicker from 'expo-image-picker';
import type { Picture } from './encodePhoto';

export type PhotoSource = 'camera' | 'library';

/** The pictures chosen, which in a browser may be more than `room`. */
export async function pickPhotos(
  source: PhotoSource,
  { room, max }: { room: number; max: number },
): Promise<Picture[] | 'denied'> {
  const { granted } = await (source === 'camera'
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return 'denied';

  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: max > 1,
        selectionLimit: room,
        orderedSelection: true,
      }));
  return assets ?? [];
}

/** Android may end the app while the camera is open. It keeps the photo, and hands it over once. */
export async function recoverPhotos(): Promise<Picture[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
