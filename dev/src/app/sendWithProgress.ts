import { Failure } from '@danchu/app/src/api/failure';
import { readFile } from './files';
import type { Upload } from './mediaStore';

/** `fetch` cannot report an upload's progress. */
export async function sendWithProgress({ url, authorization, file, onProgress }: Upload) {
  const bytes = await readFile(file.uri);
  return new Promise<{ key: string }>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.setRequestHeader('authorization', authorization);
    request.setRequestHeader('content-type', file.mimeType);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onerror = () => reject(new Failure('unreachable'));
    request.onload = () =>
      request.status === 200
        ? resolve(JSON.parse(request.responseText))
        : reject(new Error(request.responseText));
    request.send(bytes);
  });
}
