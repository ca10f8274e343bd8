import { Failure } from './failure';
import { useOnline } from './online';
import type { Read } from './results';

const OFFLINE = new Failure('offline');

interface Known<T> extends Pick<Read<T>, 'retry'> {
  data: T | undefined;
  error: Error | null;
  isFromDevice: boolean;
}

/** An earlier answer is better than an error, and with no connection there is nothing to wait for. */
export function useReadState<T>({ data, error, isFromDevice, retry }: Known<T>): Read<T> {
  const isOnline = useOnline();
  if (data !== undefined) return { status: 'ready', data, isFromDevice, retry };
  if (!isOnline) return { status: 'failed', error: OFFLINE, retry };
  return error ? { status: 'failed', error, retry } : { status: 'loading', retry };
}
