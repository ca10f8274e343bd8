import { SECOND } from '@danchu/domain';
import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import type { ToastContent } from '.';
import { useOnline } from '../../api/online';
import { colors, floatingShadow, radius, size, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

const ICONS = { success: CircleCheck, danger: CircleAlert, info: Bell };
/** Under the header, where it hides neither Back nor a screen's main button. */
const TOP_OFFSET = 68;
/** The Offline banner moves the header down by one line of text and its padding. */
const OFFLINE_TOP_OFFSET = TOP_OFFSET + 36;
/** A toast with `onPress` previews a notification, whose full text is in the notification list. */
const MAX_PREVIEW_LINES = 3;

function ToastView({ title, message, tone = 'info', onPress }: ToastContent) {
  const Icon = ICONS[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  const card = (
    <View style={[styles.card, tone === 'danger' && styles.danger]}>
      <Icon size={20} color={colors.textInverse} />
      <View style={styles.words}>
        {title ? (
          <Text variant="control" tone="inverse">
            {title}
          </Text>
        ) : null}
        <Text
          variant={title ? 'caption' : 'control'}
          tone="inverse"
          numberOfLines={onPress ? MAX_PREVIEW_LINES : undefined}
        >
          {message}
        </Text>
      </View>
    </View>
  );
  const open = () => {
    Toast.hide();
    onPress?.();
  };
  return onPress ? (
    <Touchable onPress={open} style={styles.within}>
      {card}
    </Touchable>
  ) : (
    <View style={styles.within}>{card}</View>
  );
}

const views = { default: ({ props }: { props: ToastContent }) => <ToastView {...props} /> };

export function Toaster({ toast }: { toast: ToastContent }) {
  const { top } = useSafeAreaInsets();
  const topOffset = useOnline() ? TOP_OFFSET : OFFLINE_TOP_OFFSET;
  useEffect(() => {
    Toast.show({ props: toast, visibilityTime: (toast.tone === 'success' ? 3 : 5) * SECOND });
  }, [toast]);
  return (
    <View style={[styles.lane, !toast.onPress && styles.untouchable]}>
      <ToastManager
        config={views}
        useModal={false}
        showProgressBar={false}
        topOffset={top + topOffset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, alignSelf: 'center', width: '90%', maxWidth: 440, pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  within: { maxWidth: '100%' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // Separates the toast from a dark banner or photo behind it.
    borderWidth: 1,
    borderColor: colors.strongLine,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  danger: { borderColor: colors.danger, backgroundColor: colors.danger },
  words: { flexShrink: 1 },
});
