/** What a screen knows of something that it asked for. A missing or denied document is ready, as null. */
export type Read<T> = {
  /** Asks again: after a failure, when slow, or on pull to refresh. */
  retry: () => Promise<unknown> | void;
} & (
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: Error }
  | {
      status: 'ready';
      data: T;
      /** The device's copy from an earlier visit, which the server has yet to confirm. */
      isFromDevice?: boolean;
    }
);

export type Pages<T> = Read<T[]> & {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Why the next page did not come. `loadMore` asks for it again. */
  moreError: Error | null;
  /** Does nothing while a page is on its way, or at the end. */
  loadMore: () => void;
  /** Set on a live list, which resumes the listeners of the rows that are in the viewport. */
  setVisibleIds?: (ids: string[]) => void;
};

type DataOf<Reads> = { [K in keyof Reads]: Reads[K] extends Read<infer T> ? T : never };

/** Several reads as one: failed if any has, and ready once all are. */
export function allOf<const Reads extends Read<unknown>[]>(...reads: Reads): Read<DataOf<Reads>> {
  const retry = () => Promise.all(reads.map((read) => read.retry()));
  const failed = reads.find((read) => read.status === 'failed');
  if (failed) return { status: 'failed', error: failed.error, retry };
  if (reads.some((read) => read.status === 'loading')) return { status: 'loading', retry };
  return { status: 'ready', data: reads.map((read) => read.data) as DataOf<Reads>, retry };
}
