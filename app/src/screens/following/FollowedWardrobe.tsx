import { MINUTE, type Follow, type Item, type User } from '@danchu/domain';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useRead } from '../../api';
import { newestPiecesOf } from '../../api/queries/wardrobes';
import { ErrorMessage } from '../../components/ErrorMessage';
import { MuteButton } from '../../components/following/MuteButton';
import { useTileColumns } from '../../components/items/TileBlock';
import { NextMarket } from '../../components/markets/NextMarket';
import { useSeller } from '../../components/sellers/useSeller';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormat, useText } from '../../i18n';
import { followingText } from '../../i18n/text/following';
import { space } from '../../theme';
import { InfluencerRow } from './InfluencerRow';
import { PieceStrip } from './PieceStrip';

interface Props {
  follow: Follow;
  onShowNew: (influencerId: string) => void;
}

export function FollowedWardrobe({ follow: { influencerId, seenAt }, onShowNew }: Props) {
  const influencer = useSeller(influencerId);
  const places = useTileColumns() + 1;
  // One more than is shown tells "3 new" from "3+ new".
  const pieces = useRead(newestPiecesOf([influencerId], { limit: places + 1 }), {
    live: true,
    keep: true,
  });
  const newCount = pieces.data?.filter(({ listedAt }) => listedAt > seenAt).length ?? 0;

  useEffect(() => {
    if (newCount > 0) onShowNew(influencerId);
  }, [newCount, influencerId, onShowNew]);

  return (
    <View role="group" aria-label={influencer?.nickname} style={styles.wardrobe}>
      {influencer ? (
        <InfluencerRow influencer={influencer} action={<MuteButton influencer={influencer} />}>
          <Latest
            influencer={influencer}
            pieces={pieces.data}
            newFigure={newCount > places ? `${places}+` : newCount}
          />
        </InfluencerRow>
      ) : (
        <Skeleton style={styles.name} />
      )}
      {pieces.status === 'failed' ? (
        <ErrorMessage error={pieces.error} onRetry={pieces.retry} />
      ) : (
        !influencer?.record.suspended && (
          <PieceStrip pieces={pieces.data} places={places} seenAt={seenAt} />
        )
      )}
      <NextMarket sellerId={influencerId} />
    </View>
  );
}

interface LatestProps {
  influencer: User;
  pieces: Item[] | undefined;
  newFigure: number | string;
}

function Latest({ influencer, pieces, newFigure }: LatestProps) {
  const t = useText(followingText);
  const format = useFormat();
  const now = useNow(MINUTE);
  const quietly = (words: string) => (
    <Text variant="caption" tone="muted" numberOfLines={1}>
      {words}
    </Text>
  );

  if (influencer.record.suspended) return quietly(t('unavailable'));
  if (influencer.role !== 'influencer') return quietly(t('noLongerVerified'));
  if (newFigure)
    return (
      <Text variant="captionStrong" tone="amber">
        {t('newCount', { figure: newFigure })}
      </Text>
    );
  if (!pieces) return null;
  const [newest] = pieces;
  return quietly(
    newest ? t('lastListed', { ago: format.timeAgo(newest.listedAt, now) }) : t('nothingListed'),
  );
}

const styles = StyleSheet.create({
  wardrobe: { gap: space.md, paddingTop: space.lg, paddingBottom: space.gutter },
  name: { width: '60%', height: 48 },
});
