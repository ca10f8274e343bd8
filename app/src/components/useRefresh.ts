import { useEffect, useState } from 'react';

/** Reads are live and report no end to a refresh, so the spinner only acknowledges the pull. */
const SPINNER_TIME = 700;

export function useRefresh(refresh: (() => void) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  useEffect(() => {
    if (!refreshing) return;
    const timer = setTimeout(() => setRefreshing(false), SPINNER_TIME);
    return () => clearTimeout(timer);
  }, [refreshing]);

  const onRefresh = () => {
    setRefreshing(true);
    refresh?.();
  };
  return { refreshing, onRefresh };
}
