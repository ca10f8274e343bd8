/** A picture on the device, already re-encoded. */
export interface MediaFile {
  uri: string;
  mimeType: 'image/jpeg' | 'image/png';
}

export interface UploadOptions {
  /** Called with the share sent so far, from 0 to 1. */
  onProgress?: (share: number) => void;
}

export interface MediaStore {
  /** Resolves with the file's key: `<uploader's uid>/<a name that cannot be guessed>`. */
  upload(file: MediaFile, options?: UploadOptions): Promise<string>;
  urlFor(key: string): string;
  /** Only its uploader can remove a file. Removing one that is gone succeeds. */
  remove(key: string): Promise<void>;
}
