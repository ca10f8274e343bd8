import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { useText } from '../i18n';
import { shellText } from '../i18n/text/shell';
import { colors, size, space } from '../theme';
import { ScreenOffsetContext } from './screenContext';

/** Puts the "Offline" banner above every screen. The banner then takes the status bar's space. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const t = useText(shellText);
  const isOnline = useOnline();
  const insets = useSafeAreaInsets();
  const [bannerHeight, setBannerHeight] = useState(0);
  const insetsBelow = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [isOnline, insets],
  );
  useAnnouncement(isOnline ? undefined : t('offline'));

  return (
    <View style={styles.frame}>
      <View aria-live="polite">
        {!isOnline && (
          <View
            onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
            style={[styles.banner, { paddingTop: insets.top + space.sm }]}
          >
            <WifiOff size={size.smallIcon} color={colors.text} />
            <Text variant="captionStrong">{t('offline')}</Text>
            <Text variant="caption" tone="soft">
              {t('offlineDetail')}
            </Text>
          </View>
        )}
      </View>
      <SafeAreaInsetsContext value={insetsBelow}>
        <ScreenOffsetContext value={isOnline ? 0 : bannerHeight}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    backgroundColor: colors.line,
  },
});
