import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from '../shell/screenContext';
import { isListenable, type AnswerTo, type Description } from './descriptions';
import { queryClient, VISIT } from './queryClient';
import { fetchOnce, listen } from './reads';
import type { Read } from './results';
import { useKeptAnswer } from './useKeptAnswer';
import { useListener } from './useListener';
import { useReadState } from './useReadState';

export interface ReadOptions {
  /** Follows a document or query while the screen is in view. */
  live?: boolean;
  /** Saves the answer on the device, to draw the next start with and to read offline. */
  keep?: boolean;
  /**
   * For a read that is not live: how old a shared answer may be when the screen comes into view.
   * Unless given, a profile lasts the visit and all else is read again.
   */
  maxAge?: number;
}

const usualMaxAge = (description: Description | null) =>
  description?.kind === 'document' && description.collection === 'users' ? VISIT : 0;

/** The answer to a description. With null it asks for nothing, and is never ready. */
export function useRead<D extends Description>(
  description: D | null,
  { live = false, keep = false, maxAge = usualMaxAge(description) }: ReadOptions = {},
): Read<AnswerTo<D>> {
  const isFocused = useIsFocused();
  const queryKey = [description];
  const key = description && hashKey(queryKey);
  const followed = live && description && isListenable(description) ? description : null;

  const query = useQuery(
    {
      queryKey,
      queryFn: description ? () => fetchOnce(description) : skipToken,
      enabled: isFocused && !followed,
      staleTime: maxAge,
    },
    queryClient,
  );

  const listener = useListener(followed && key, (onError) => {
    if (!followed) return undefined;
    return listen(
      followed,
      (answer) => queryClient.setQueryData<unknown>(queryKey, answer),
      onError,
    );
  });

  const isFromDevice = query.dataUpdatedAt === 0;
  const kept = useKeptAnswer(keep ? key : null, isFromDevice ? undefined : query.data, {
    shelf: description?.kind === 'query' ? 'lists' : 'documents',
    rowsOf: description?.kind === 'query' ? description.collection : undefined,
  });

  return useReadState({
    data: kept === undefined ? query.data : kept,
    error: followed ? listener.error : query.error,
    isFromDevice,
    retry: followed || !description ? listener.retry : () => query.refetch(),
  });
}
