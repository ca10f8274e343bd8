import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { Failure, queryClient, useOnline, useReadState, type Read } from '../api';
import { pendingReadStore } from '../api/pendingReads';
import { loadToaster } from '../components/toast';
import { loadGestures } from '../components/useGestureParts';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ROUTE_NAMES, routes, type RouteName } from './routes';

export type ScreenComponent = ComponentType<object>;

const IDLE_DELAY = 1_000;

/** A query rather than `React.lazy`, which never tries again after a failed fetch. */
const codeOf = (name: RouteName) =>
  queryOptions({
    queryKey: ['screen', name],
    queryFn: () =>
      (routes[name].load() as Promise<ScreenComponent>).catch((error: unknown) => {
        throw new Failure('unreachable', error);
      }),
    // Home is bundled with the shell, so a start renders it without a loading state first.
    initialData: () => (name === 'Home' ? HomeScreen : undefined),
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
  if (Platform.OS === 'web') await Promise.allSettled([loadGestures(), loadToaster()]);
}

/**
 * Loads the remaining code once no read has been pending for `IDLE_DELAY`, so that it does not
 * compete with the first screen. A browser then has every screen if the connection is lost.
 */
export function useCodeAhead() {
  const isOnline = useOnline();
  useEffect(() => {
    if (!isOnline) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = pendingReadStore.subscribe(({ count }) => {
      clearTimeout(timer);
      if (count > 0) return;
      // A tile can be tapped as soon as it shows.
      void queryClient.prefetchQuery(codeOf('Item'));
      timer = setTimeout(() => {
        unsubscribe();
        void fetchAllCode();
      }, IDLE_DELAY);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isOnline]);
}
