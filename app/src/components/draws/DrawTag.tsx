import type { Draw, DrawEntry, DrawState } from '@danchu/domain';
import { useText } from '../../i18n';
import { drawText } from '../../i18n/text/draws';
import { Tag, type TagTone } from '../Tag';
import { useDrawState } from './useDrawState';

function standingOf(state: DrawState, entry: DrawEntry | undefined) {
  if (!entry) return state;
  if (state !== 'drawn') return 'entered';
  return entry.won ? 'won' : 'lost';
}

const TONES: Partial<Record<ReturnType<typeof standingOf>, TagTone>> = {
  open: 'dark',
  entered: 'amber',
  won: 'success',
};

/** How a draw stands, or with an entry, how it stands for that entrant. */
export function DrawTag({ draw, entry }: { draw: Draw; entry?: DrawEntry }) {
  const t = useText(drawText);
  const standing = standingOf(useDrawState(draw), entry);
  return <Tag label={t(standing)} tone={TONES[standing]} />;
}
