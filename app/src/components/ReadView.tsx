import { SECOND } from '@danchu/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Read } from '../api/results';
import { commonText, useErrorText, useText } from '../i18n';
import { useGo } from '../shell/go';
import { colors, space } from '../theme';
import { EmptyState } from './EmptyState';
import { StatusMessage } from './StatusMessage';

const SLOW_AFTER = 8 * SECOND;

interface Props<T> {
  read: Read<T>;
  /** In place of the spinner. */
  skeleton?: ReactNode;
  /** For null or an empty list. Without it, null reads as "not found". */
  empty?: ReactNode;
  children: (data: NonNullable<T>) => ReactNode;
}

/** The four states of anything that loads: loading, failed, empty and ready. */
export function ReadView<T>({ read, skeleton, empty, children }: Props<T>) {
  if (read.status === 'loading') return <Loading skeleton={skeleton} onRetry={read.retry} />;
  if (read.status === 'failed') return <Failed error={read.error} onRetry={read.retry} />;
  const { data } = read;
  if (data === null || data === undefined) return empty === undefined ? <Missing /> : empty;
  if (empty !== undefined && Array.isArray(data) && data.length === 0) return empty;
  return children(data);
}

export function Loading({ skeleton, onRetry }: { skeleton?: ReactNode; onRetry?: () => void }) {
  const t = useText(commonText);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (slow) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER);
    return () => clearTimeout(timer);
  }, [slow]);

  const retry = () => {
    setSlow(false);
    onRetry?.();
  };

  return (
    <View style={styles.loading}>
      {slow && onRetry && (
        <StatusMessage message={t('slow')} action={{ label: t('retry'), onPress: retry }} />
      )}
      {skeleton ? (
        <View accessible role="progressbar" aria-label={t('loading')}>
          {skeleton}
        </View>
      ) : (
        <ActivityIndicator
          accessible
          aria-label={t('loading')}
          color={colors.textMuted}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

function Failed({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const t = useText(commonText);
  const errorText = useErrorText();
  return (
    <EmptyState
      icon={CloudOff}
      title={t('loadFailed')}
      body={errorText(error)}
      action={{ label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

function Missing() {
  const t = useText(commonText);
  const go = useGo();
  return (
    <EmptyState
      icon={SearchX}
      title={t('missingTitle')}
      body={t('missingBody')}
      action={{ label: t('goBack'), variant: 'secondary', onPress: go.back }}
    />
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, gap: space.lg },
  spinner: { flexGrow: 1, padding: space.xxl },
});
