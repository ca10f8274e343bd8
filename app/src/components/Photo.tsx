import { Image, type ImageProps } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '../api';
import { useServices } from '../integrations/services';
import { colors, radius, size } from '../theme';

interface Props extends Pick<ImageProps, 'contentFit' | 'priority' | 'allowDownscaling'> {
  mediaKey: string | null | undefined;
  /** A picture on the device, shown in the stored one's place. */
  localUri?: string;
  /** What it shows. Leave it out where the words beside it say so. */
  label?: string;
  /** Width over height. */
  ratio?: number;
  rounded?: number;
  /** Shown when `mediaKey` is null or its file cannot be loaded. */
  fallbackIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Calls `onReconnect` when the app comes back online. Only a failed photo mounts it. */
function ReconnectListener({ onReconnect }: { onReconnect: () => void }) {
  const isOnline = useOnline();
  const wasOnline = useRef(isOnline);
  useEffect(() => {
    if (isOnline && !wasOnline.current) onReconnect();
    wasOnline.current = isOnline;
  });
  return null;
}

export function Photo({
  mediaKey,
  localUri,
  label = '',
  ratio,
  rounded = radius.photo,
  fallbackIcon,
  style,
  children,
  ...rest
}: Props) {
  const { media } = useServices();
  const uri = localUri ?? (mediaKey ? media?.urlFor(mediaKey) : undefined);
  const [brokenUri, setBrokenUri] = useState<string>();
  const Icon = fallbackIcon ?? (mediaKey ? ImageOff : undefined);

  return (
    <View
      style={[
        styles.frame,
        rounded > 0 && styles.outlined,
        { aspectRatio: ratio, borderRadius: rounded },
        style,
      ]}
    >
      {uri && uri !== brokenUri ? (
        <Image
          {...rest}
          source={uri}
          recyclingKey={uri}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.missing]}>
          {Icon && <Icon size={size.icon} color={colors.strongLine} />}
          {uri ? <ReconnectListener onReconnect={() => setBrokenUri(undefined)} /> : null}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.inset },
  // Separates a photo with a white background from the page.
  outlined: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  missing: { alignItems: 'center', justifyContent: 'center' },
});
