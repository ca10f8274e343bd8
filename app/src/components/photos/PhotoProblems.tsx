import { Refusal } from '@danchu/domain';
import { useErrorText, useText } from '../../i18n';
import { photoText } from '../../i18n/text/photos';
import { openSystemSettings } from '../externalLinks';
import { StatusMessage } from '../StatusMessage';
import { isPending } from './uploads';
import type { PhotoList } from './usePhotoList';

/** Why a picture was not added, with the way to the phone's settings where that mends it. */
export function PhotoProblem({ list: { problem, isConnected } }: { list: PhotoList }) {
  const t = useText(photoText);
  const errorText = useErrorText();
  if (!isConnected)
    return <StatusMessage tone="warning" message={errorText(new Refusal('media_not_connected'))} />;
  if (!problem) return null;

  const denied = problem === 'cameraDenied' || problem === 'libraryDenied';
  return (
    <StatusMessage
      tone="danger"
      message={problem instanceof Refusal ? errorText(problem) : t(problem)}
      action={denied ? { label: t('openSettings'), onPress: openSystemSettings } : undefined}
    />
  );
}

/** The field's error. A schema sees an unfinished upload only as a malformed key. */
export function useUploadError({ photos }: PhotoList, schemaError: string | undefined) {
  const t = useText(photoText);
  if (photos.some(({ failed }) => failed)) return t('uploadFailed');
  return schemaError && photos.some(({ key }) => isPending(key))
    ? t('stillUploading')
    : schemaError;
}
