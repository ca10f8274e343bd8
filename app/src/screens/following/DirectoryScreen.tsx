import type { User } from '@danchu/domain';
import Search from 'lucide-react-native/icons/search';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FollowerCount } from '../../components/following/FollowerCount';
import { Input } from '../../components/forms/Input';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { useGo } from '../../shell/go';
import { space } from '../../theme';
import { InfluencerRow } from './InfluencerRow';
import { useDirectory } from './useDirectory';

export function DirectoryScreen() {
  const t = useText(followingText);
  const go = useGo();
  const [typed, setTyped] = useState('');
  const influencers = useDirectory(typed);
  const clear = () => setTyped('');

  return (
    <Screen title={t('directory')} width="form" scroll={false}>
      <View style={styles.search}>
        <Input
          label={t('directorySearch')}
          placeholder={t('directorySearch')}
          icon={Search}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            typed !== '' && <IconButton icon={X} label={t('clearSearch')} onPress={clear} />
          }
        />
      </View>
      <PagedList
        pages={influencers}
        renderItem={renderEntry}
        gap={space.gutter}
        empty={
          typed.trim() ? (
            <EmptyState
              icon={UserRoundSearch}
              title={t('noMatchTitle')}
              body={t('noMatchBody')}
              action={{ label: t('showEveryone'), variant: 'secondary', onPress: clear }}
            />
          ) : (
            <EmptyState
              title={t('noInfluencersTitle')}
              body={t('noInfluencersBody')}
              action={{ label: t('getVerified'), onPress: () => go.to('Verification') }}
            />
          )
        }
      />
    </Screen>
  );
}

const renderEntry = (influencer: User) => (
  <InfluencerRow influencer={influencer}>
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {`@${influencer.verified?.handle}`}
    </Text>
    <Text variant="caption" tone="soft" numberOfLines={1}>
      <FollowerCount influencer={influencer} variant="captionStrong" tone="soft" />
      {influencer.wardrobe.styleTags.map((tag) => `  #${tag}`).join('')}
    </Text>
  </InfluencerRow>
);

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
