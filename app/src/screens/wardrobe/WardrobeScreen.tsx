import { paths } from '@danchu/domain';
import { useState } from 'react';
import { WardrobeMarkets } from '../../components/markets/WardrobeMarkets';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { SellerName } from '../../components/sellers/SellerName';
import { useSellerRead } from '../../components/sellers/useSeller';
import { ShareButton } from '../../components/sharing/ShareButton';
import { ReportMenu } from '../../components/trust/ReportMenu';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';
import { useMyId } from '../../session';
import { Introduction, IntroductionSkeleton } from './Introduction';
import { useEditor } from './useEditor';
import { WardrobeList } from './WardrobeList';

export function WardrobeScreen({ userId }: { userId: string }) {
  const t = useText(wardrobeText);
  const isMine = useMyId() === userId;
  const read = useSellerRead(userId);
  const [isPastName, setIsPastName] = useState(false);
  const editor = useEditor();
  const title = read.data ? t('title', { name: read.data.nickname }) : undefined;

  return (
    <Screen
      title={title}
      heading={isPastName ? <SellerName sellerId={userId} variant="heading" /> : null}
      scroll={false}
      actions={
        title && (
          <>
            <ShareButton path={paths.wardrobe(userId)} title={title} />
            {!isMine && <ReportMenu subject="seller" subjectId={userId} sellerId={userId} />}
          </>
        )
      }
    >
      <ReadView read={read} skeleton={<IntroductionSkeleton />}>
        {(owner) => (
          <WardrobeList key={userId} owner={owner} isMine={isMine} onPassName={setIsPastName}>
            <Introduction owner={owner} onEdit={isMine ? editor.open : undefined} />
            <WardrobeMarkets sellerId={userId} />
          </WardrobeList>
        )}
      </ReadView>
      {isMine && editor.sheet}
    </Screen>
  );
}
