import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';
import type { MediaFile } from '../../integrations/mediaStore';

const MAX_EDGE = 2_000;
const MAX_BYTES = 5_000_000;
const QUALITY = 0.82;
const SHRINK_STEP = 0.75;
/** A decoded pixel takes 4 bytes, so a 200-megapixel photo would take 800 MB at full size. */
const MAX_DECODED_PIXELS = 30_000_000;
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

/** Native bitmaps are released explicitly: the JavaScript garbage collector may run much later. */
const renderAndRelease = (context: ImageManipulatorContext): Promise<ImageRef> =>
  context.renderAsync().finally(() => context.release());

type Crop = Parameters<ImageManipulatorContext['crop']>[0];

function renderScaled(picture: Picture, scale: number, crop?: Crop): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(picture.uri);
  if (crop) context.crop(crop);
  const { width, height } = crop ?? picture;
  if (scale < 1)
    context.resize(
      width > height
        ? { width: Math.round(width * scale) }
        : { height: Math.round(height * scale) },
    );
  return renderAndRelease(context);
}

/** Unlike the manipulator, expo-image scales while it decodes. It does so only on a phone. */
async function renderDownsampled({ uri }: Picture, edge: number): Promise<ImageRef> {
  const source = await Image.loadAsync(uri, { maxWidth: edge, maxHeight: edge });
  return renderAndRelease(ImageManipulator.manipulate(source)).finally(() => source.release());
}

async function saveAndRelease(image: ImageRef, original: Picture) {
  const format = mayBeTransparent(original) ? SaveFormat.PNG : SaveFormat.JPEG;
  // Base 64 is the one way that every platform tells the file's size.
  const { base64 = '', ...saved } = await image
    .saveAsync({ format, compress: QUALITY, base64: true })
    .finally(() => image.release());

  const photo: EncodedPhoto = { ...saved, mimeType: `image/${format}` };
  return { photo, bytes: (base64.length * 3) / 4 };
}

const longEdge = ({ width, height }: Picture) => Math.max(width, height);

/** Always draws the picture anew, which sets it upright and drops its EXIF and GPS. It never enlarges. */
export async function encodePhoto(picture: Picture, edge = MAX_EDGE): Promise<EncodedPhoto> {
  const image =
    Platform.OS !== 'web' && picture.width * picture.height > MAX_DECODED_PIXELS
      ? await renderDownsampled(picture, edge)
      : await renderScaled(picture, edge / longEdge(picture));
  const { photo, bytes } = await saveAndRelease(image, picture);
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
  const image = await renderScaled(picture, scale, { originX, originY, width, height });
  return (await saveAndRelease(image, picture)).photo;
}

export async function measure(uri: string): Promise<Picture> {
  const image = await renderAndRelease(ImageManipulator.manipulate(uri));
  const { width, height } = image;
  image.release();
  return { uri, width, height };
}
