import { recoverPhotos } from '../components/photos/pickPhotos';
import { PICKER_ORIGIN, recoveredPhotosStore } from '../components/photos/recoveredPhotos';
import { useKept } from '../device/kept';
import { useGo } from './go';

/**
 * Android can destroy the app while the camera is open, and restarts it at Home. The returned
 * function reopens the screen that asked for the photo. Call it once the navigator is ready.
 */
export function usePhotoRecovery(): () => Promise<void> {
  const go = useGo();
  const [path, setPath] = useKept(PICKER_ORIGIN);
  return async () => {
    if (path === null) return;
    setPath(null);
    const pictures = await recoverPhotos();
    if (pictures.length === 0) return;
    go.open(path);
    recoveredPhotosStore.setState({ path, pictures }, true);
  };
}
