import { profileUrl, type SocialProfile } from '@danchu/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet } from 'react-native';
import { useText } from '../../i18n';
import { platformText, sellerText } from '../../i18n/text/sellers';
import { colors, size, space } from '../../theme';
import { openExternalUrl } from '../externalLinks';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Opens a social profile, in its own app where the phone has it. */
export function VerifiedHandleLink({ verified }: { verified: SocialProfile }) {
  const t = useText(sellerText);
  const platform = useText(platformText)(verified.platform);
  return (
    <Touchable
      role="link"
      aria-label={t('openProfile', { platform, handle: verified.handle })}
      onPress={() => openExternalUrl(profileUrl(verified))}
      style={styles.link}
    >
      <Text
        variant="control"
        tone="amber"
        numberOfLines={1}
        style={styles.handle}
      >{`@${verified.handle}`}</Text>
      <Text variant="caption" tone="muted">
        {platform}
      </Text>
      <ExternalLink size={13} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: size.touch,
    marginVertical: -space.sm,
  },
  handle: { flexShrink: 1 },
});
