import Handshake from 'lucide-react-native/icons/handshake';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../api';
import { Button } from '../../components/Button';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { showToast } from '../../components/toast';
import { commonText, useText } from '../../i18n';
import { listingText } from '../../i18n/text/listings';
import { sellText } from '../../i18n/text/sell';
import { useGo } from '../../shell/go';
import { useIsPushed } from '../../shell/screenContext';
import { space } from '../../theme';
import { ListingFields } from './form/ListingFields';
import { sharedValuesOf, type Unfinished } from './form/values';
import { StartOver } from './StartOver';
import type { Draft } from './useDraft';
import { usePublishForm } from './usePublishForm';

export interface DraftFormProps {
  title: string;
  /** Above the fields. */
  note?: ReactNode;
  /** The flea market that the piece goes into. */
  marketId?: string;
  draft: Draft;
  isRestored: boolean;
  isKept: boolean;
  onKeep: (draft: Draft) => void;
  onRestart: (values?: Unfinished) => void;
}

/** Memoised, since keeping the draft redraws its parent at every keystroke. */
export const DraftForm = memo(function DraftForm({
  title,
  note,
  marketId,
  draft,
  isRestored,
  isKept,
  onKeep,
  onRestart,
}: DraftFormProps) {
  const t = useText(sellText);
  const listings = useText(listingText);
  const common = useText(commonText);
  const go = useGo();
  const isPushed = useIsPushed();
  const isOnline = useOnline();
  const addsAnother = useRef(false);

  const form = usePublishForm({
    draft,
    marketId,
    onKeep,
    onPublished(listing) {
      showToast(marketId ? listings('pieceSaved') : t('published'));
      if (addsAnother.current) return onRestart(sharedValuesOf(listing));
      onRestart();
      if (marketId) go.backTo('Market', { marketId });
      else go[isPushed ? 'replace' : 'to']('Item', { itemId: draft.id });
    },
  });

  const submit = (andAddAnother: boolean) => {
    addsAnother.current = andAddAnother;
    return form.submit();
  };

  return (
    <Screen
      title={title}
      width="form"
      actions={isKept && <StartOver onConfirm={() => onRestart()} />}
      footer={
        <>
          <ErrorMessage error={form.error} />
          <View style={styles.buttons}>
            {marketId && (
              <Button
                label={common('save')}
                variant="secondary"
                disabled={!isOnline || form.isSubmitting}
                onPress={() => submit(false)}
              />
            )}
            <Button
              label={marketId ? listings('saveAndAdd') : t('publish')}
              busy={form.isSubmitting}
              disabled={!isOnline}
              onPress={() => submit(marketId !== undefined)}
              style={styles.main}
            />
          </View>
        </>
      }
    >
      {note ?? (isRestored && <StatusMessage message={t('draftRestored')} />)}
      <ListingFields control={form.control} />
      <StatusMessage tone="amber" icon={Handshake} title={t('pledgeTitle')} message={t('pledge')} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1, paddingHorizontal: space.sm },
});
