import sharp from 'sharp';
import { unique } from './samples';

/** A JPEG in the form that Playwright's `setFiles` takes. */
export async function photoFile({ width = 600, height = 800, colour = '#B9855B' } = {}) {
  const picture = sharp({ create: { width, height, channels: 3, background: colour } });
  return {
    name: `${unique()}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await picture.jpeg().toBuffer(),
  };
}
