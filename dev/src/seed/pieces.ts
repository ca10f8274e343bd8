import type { Category, Condition, Evidence, OrderState } from '@danchu/domain';
import { piecePicture, pieceThumbnail, type Piece, type View } from '../pictures';
import type { Stage } from '../seeding/stage';
import type { MemberId } from './cast';
import { measurementsOf } from './measurements';

export interface DemoSale {
  buyer: MemberId;
  /** When Buy was tapped. Each later step takes a day. */
  daysAgo: number;
  state: OrderState;
  review?: [rating: number, text: string, answer?: string];
}

export interface DemoPiece {
  id: string;
  title: string;
  facts: [category: Category, brand: string, size: string, condition: Condition, price: number];
  look: [shape: Piece['shape'], fabric: Piece['fabric'], colour: string, accent?: string];
  /** The close-ups after the front photo: the brand label, unless given. */
  views?: Exclude<View, 'front'>[];
  description?: string;
  story?: string;
  evidence?: Partial<Evidence>;
  sale?: DemoSale;
}

const FREE_SHIPPING_FROM = 200_000;
const PLAIN_DESCRIPTION = '눈에 띄는 흠 없이 깨끗해요. 실측을 꼭 확인해 주세요.';

export function drawingOf({ facts: [, brand], look }: DemoPiece): Piece {
  const [shape, fabric, colour, accent] = look;
  return { shape, fabric, colour, accent, brand };
}

export const pricesOf = ({ facts: [, , , , price] }: DemoPiece) => ({
  price,
  shippingFee: price < FREE_SHIPPING_FROM ? 3_000 : 0,
});

export async function uploadPhotos(
  stage: Stage,
  ownerId: MemberId,
  drawing: Piece,
  closeUps: View[],
) {
  const upload = async (picture: Promise<Buffer>) => stage.upload(ownerId, await picture);
  const [thumbnailKey, ...photoKeys] = await Promise.all([
    upload(pieceThumbnail(drawing)),
    ...['front' as const, ...closeUps].map((view) => upload(piecePicture(drawing, view))),
  ]);
  return { thumbnailKey, photoKeys };
}

export async function publish(
  stage: Stage,
  sellerId: MemberId,
  piece: DemoPiece,
  marketId?: string,
) {
  const { id, title, story, description = PLAIN_DESCRIPTION, views = ['brand_label'] } = piece;
  const [category, brand, size, condition] = piece.facts;
  const drawing = drawingOf(piece);
  const photos = await uploadPhotos(stage, sellerId, drawing, views);
  const markedPhotos = views.flatMap((mark, index) => {
    const key = photos.photoKeys[index + 1];
    return key && mark !== 'fabric' ? [{ key, mark }] : [];
  });

  const words = { title, description, story, category, brand, size, condition };
  await stage.callAs(sellerId)('items', 'publish', {
    id,
    marketId,
    ...words,
    ...pricesOf(piece),
    ...photos,
    evidence: {
      markedPhotos,
      measurements: measurementsOf(drawing.shape, size),
      ...piece.evidence,
    },
  });
}
