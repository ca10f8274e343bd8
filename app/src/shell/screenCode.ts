import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { Failure, queryClient, useOnline, useReadState, type Read } from '../api';
import { loadToaster } from '../components/toast';
import { loadGestures } from '../components/useGestureParts';
import { ROUTE_NAMES, routes, type RouteName } from './routes';

export type ScreenComponent = ComponentType<object>;

const QUIET_FOR = 500;

/** A query rather than `React.lazy`, which never tries again after a failed fetch. */
const codeOf = (name: RouteName) =>
  queryOptions({
    queryKey: ['screen', name],
    queryFn: () =>
      (routes[name].load() as Promise<ScreenComponent>).catch((error: unknown) => {
        throw new Failure('unreachable', error);
      }),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: Infinity,
  });

export function useScreenCode(name: RouteName): Read<ScreenComponent> {
  const { data, error, refetch } = useQuery(codeOf(name), queryClient);
  return useReadState({ data, error, isFromDevice: false, retry: () => refetch() });
}

async function fetchAllCode() {
  for (const name of ROUTE_NAMES) await queryClient.prefetchQuery(codeOf(name));
  await Promise.allSettled([loadGestures(), loadToaster()]);
}

/**
 * A phone has every screen in its bundle. A browser fetches the rest once the first screen's
 * answers have stopped coming, so that they do not slow it and are there if the connection goes.
 */
export function useCodeAhead() {
  const isOnline = useOnline();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOnline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = queryClient.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === 'updated' && event.action.type === 'success';
      if (!isAnswer || event.query.queryKey[0] === 'screen') return;
      // A tile can be tapped as soon as it shows.
      if (timer === undefined) void queryClient.prefetchQuery(codeOf('Item'));
      clearTimeout(timer);
      timer = setTimeout(() => {
        stopWatching();
        void fetchAllCode();
      }, QUIET_FOR);
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, [isOnline]);
}
