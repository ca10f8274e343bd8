import { useCallback, useEffect, useState } from 'react';
import { markSeen } from '../../components/following/markSeen';
import { useIsFocused } from '../../shell/screenContext';

/** Gives the function that notes whose new pieces were shown. They stay marked while the member looks. */
export function useMarkSeenOnLeaving(): (influencerId: string) => void {
  const isFocused = useIsFocused();
  const [shown] = useState(() => new Set<string>());

  useEffect(() => {
    if (!isFocused) return;
    return () => {
      if (shown.size > 0) markSeen([...shown]);
      shown.clear();
    };
  }, [isFocused, shown]);

  return useCallback((influencerId) => void shown.add(influencerId), [shown]);
}
