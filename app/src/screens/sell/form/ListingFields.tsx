import { Divider } from '../../../components/Divider';
import { MoreSection } from './MoreSection';
import { PhotosSection } from './PhotosSection';
import { PieceSection } from './PieceSection';
import { PriceSection } from './PriceSection';
import type { SectionProps } from './values';

export function ListingFields({ control }: SectionProps) {
  return (
    <>
      <PhotosSection control={control} />
      <PieceSection control={control} />
      <Divider />
      <PriceSection control={control} />
      <Divider />
      <MoreSection control={control} />
    </>
  );
}
