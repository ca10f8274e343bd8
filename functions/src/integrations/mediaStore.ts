/** The server's half of the media store, with access to every member's files. The app uploads and shows them. */
export interface ServerMediaStore {
  /** The keys of all files that `uploaderId` has in the store. */
  listKeys(uploaderId: string): Promise<string[]>;
  /** Afterwards no URL serves the file. Removing a missing file succeeds. */
  remove(key: string): Promise<void>;
}
