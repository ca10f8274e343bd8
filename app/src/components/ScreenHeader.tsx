import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '../i18n';
import { useGo } from '../shell/go';
import { useIsPushed } from '../shell/screenContext';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { MAX_BAR_TEXT_SCALE, Text } from './Text';
import { useAndroidBack } from './useAndroidBack';

export interface ScreenHeaderProps {
  /** It also names the browser's tab. */
  title?: string;
  /** Drawn in the title's place: the logo, a search box, or null for nothing. */
  heading?: ReactNode;
  /** `IconButton`s at the right. */
  actions?: ReactNode;
  /** Replaces going back a screen, for the arrow and for Android's Back. */
  onBack?: () => void;
}

export function ScreenHeader({ title, heading, actions, onBack }: ScreenHeaderProps) {
  const hasBack = useIsPushed() || onBack !== undefined;
  if (!hasBack && !title && !heading && !actions) return null;
  return (
    <View style={styles.header}>
      {hasBack && <BackButton onPress={onBack} />}
      <View style={styles.title}>
        {heading === undefined && title ? (
          <Text
            variant={hasBack ? 'heading' : 'title'}
            heading={1}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {title}
          </Text>
        ) : (
          heading
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

function BackButton({ onPress }: { onPress?: () => void }) {
  const t = useText(commonText);
  const go = useGo();
  useAndroidBack(onPress);
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('back')}
      onPress={onPress ?? go.back}
      style={styles.back}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: space.sm,
    marginRight: -space.sm,
  },
});
