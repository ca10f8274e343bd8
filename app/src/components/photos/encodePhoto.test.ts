import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { encodePhoto } from './encodePhoto';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const heicPhoto = { uri: 'file:///a.heic', mimeType: 'image/heic', width: 3_024, height: 4_032 };
const savedFile = { uri: 'file:///saved', width: 1_500, height: 2_000 };

const bitmap = { saveAsync: jest.fn(async () => savedFile), release: jest.fn() };
const context = { resize: jest.fn(), renderAsync: async () => bitmap, release: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
});

test('a HEIC photo is saved as a 2,000 px JPEG', async () => {
  expect(await encodePhoto(heicPhoto)).toEqual({ ...savedFile, mimeType: 'image/jpeg' });
  expect(context.resize).toHaveBeenCalledWith({ height: 2_000 });
  expect(bitmap.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a 200-megapixel photo is downsampled while it is decoded', async () => {
  const downsampled = { release: jest.fn() };
  (Image.loadAsync as jest.Mock).mockResolvedValue(downsampled);
  await encodePhoto({ ...heicPhoto, width: 12_240, height: 16_320 });
  expect(Image.loadAsync).toHaveBeenCalledWith(heicPhoto.uri, {
    maxWidth: 2_000,
    maxHeight: 2_000,
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(downsampled);
});

test('the bitmaps are released when saving fails', async () => {
  bitmap.saveAsync.mockRejectedValueOnce(new Error('Disk full'));
  await expect(encodePhoto(heicPhoto)).rejects.toThrow('Disk full');
  expect(bitmap.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
