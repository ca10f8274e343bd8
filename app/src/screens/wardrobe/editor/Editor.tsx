import { useMember } from '../../../session';
import { DetailsSheet } from './DetailsSheet';
import { PictureSheet } from './PictureSheet';

export type EditablePart = 'cover' | 'avatar' | 'details';

export function Editor({ part, onClose }: { part: EditablePart | null; onClose: () => void }) {
  // The form outlives its sheet, to keep what was typed. Settings can change the bio meanwhile.
  const { bio } = useMember().user;
  return (
    <>
      <DetailsSheet key={bio} open={part === 'details'} onClose={onClose} />
      {part && part !== 'details' && <PictureSheet part={part} onClose={onClose} />}
    </>
  );
}
