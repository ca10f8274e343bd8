import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';
import { DraftForm, type DraftFormProps } from './DraftForm';
import { BLANK, type Unfinished } from './form/values';
import { useDraft, type Draft } from './useDraft';

interface Props extends Pick<DraftFormProps, 'title' | 'note' | 'marketId'> {
  /** Each name has a draft of its own on the device. */
  draftName: string;
  itemId?: string;
  start?: Unfinished;
}

const newDraft = (values: Unfinished, id: string = uuid.v4()): Draft => ({
  id,
  values,
  wasSent: false,
});

/** A listing to publish, which starts from the device's draft if there is one. */
export function NewListing({ draftName, itemId, start = BLANK, ...rest }: Props) {
  const [kept, keep] = useDraft(draftName);
  const [{ round, draft, isRestored }, setOpened] = useState(() => ({
    round: 0,
    draft: kept ?? newDraft(start, itemId),
    isRestored: kept !== null,
  }));

  const restart = useCallback(
    (values = start) => {
      keep(null);
      setOpened({ round: round + 1, draft: newDraft(values, itemId), isRestored: false });
    },
    [keep, start, itemId, round],
  );

  return (
    <DraftForm
      key={round}
      {...rest}
      draft={draft}
      isRestored={isRestored}
      isKept={kept !== null}
      onKeep={keep}
      onRestart={restart}
    />
  );
}
