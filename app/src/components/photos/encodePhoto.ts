import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { MediaFile } from '../../integrations/mediaStore';

const MAX_EDGE = 2_000;
const MAX_BYTES = 5_000_000;
const QUALITY = 0.82;
const SHRINK_STEP = 0.75;
/** A tile on a phone with three pixels to the point. */
const THUMBNAIL = { width: 510, height: 680 };

export interface Picture {
  uri: string;
  width: number;
  height: number;
  mimeType?: string;
}

export type EncodedPhoto = Picture & MediaFile;

/** JPEG would turn the clear parts of these black. */
const mayBeTransparent = ({ mimeType, uri }: Picture) =>
  /(png|webp|gif|avif|svg\+xml)$/i.test(mimeType ?? uri);

type Crop = Parameters<ReturnType<typeof ImageManipulator.manipulate>['crop']>[0];

async function redraw(picture: Picture, scale: number, crop?: Crop) {
  const context = ImageManipulator.manipulate(picture.uri);
  if (crop) context.crop(crop);
  const { width, height } = crop ?? picture;
  if (scale < 1)
    context.resize(
      width > height
        ? { width: Math.round(width * scale) }
        : { height: Math.round(height * scale) },
    );

  const image = await context.renderAsync();
  const format = mayBeTransparent(picture) ? SaveFormat.PNG : SaveFormat.JPEG;
  // Base 64 is the one way that every platform tells the file's size.
  const { base64 = '', ...saved } = await image.saveAsync({
    format,
    compress: QUALITY,
    base64: true,
  });
  image.release();
  context.release();

  const photo: EncodedPhoto = { ...saved, mimeType: `image/${format}` };
  return { photo, bytes: (base64.length * 3) / 4 };
}

const longEdge = ({ width, height }: Picture) => Math.max(width, height);

/** Always draws the picture anew, which sets it upright and drops its EXIF and GPS. It never enlarges. */
export async function encodePhoto(picture: Picture, edge = MAX_EDGE): Promise<EncodedPhoto> {
  const { photo, bytes } = await redraw(picture, edge / longEdge(picture));
  // A picker that could not measure the picture reports its size as 0.
  if (longEdge(photo) > edge) return encodePhoto(photo, edge);
  return bytes < MAX_BYTES ? photo : encodePhoto(photo, Math.round(longEdge(photo) * SHRINK_STEP));
}

/** The middle of a picture, in a tile's shape. */
export async function encodeThumbnail(picture: Picture): Promise<EncodedPhoto> {
  const scale = Math.max(THUMBNAIL.width / picture.width, THUMBNAIL.height / picture.height);
  const width = Math.round(THUMBNAIL.width / scale);
  const height = Math.round(THUMBNAIL.height / scale);
  const originX = Math.floor((picture.width - width) / 2);
  const originY = Math.floor((picture.height - height) / 2);
  return (await redraw(picture, scale, { originX, originY, width, height })).photo;
}

export async function measure(uri: string): Promise<Picture> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  return { uri, width, height };
}
