import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DEV } from '../runner/folders';
import { CLOSE_UPS } from './closeUps';
import { portrait } from './portraits';
import type { Backdrop } from './room';
import { banner, cover, front, type Piece } from './scenes';
import { sheet, type Size } from './svg';

export type { Backdrop, Piece };

const VIEWS = { front, ...CLOSE_UPS };
export type View = keyof typeof VIEWS;

const CACHE = path.join(DEV, '.cache/pictures');

/** A JPEG, kept on disk under its drawing's hash. */
async function render(size: Size, drawing: string): Promise<Buffer> {
  const svg = sheet(size, drawing);
  const file = path.join(CACHE, `${createHash('sha1').update(svg).digest('hex')}.jpg`);
  if (existsSync(file)) return readFile(file);

  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
  // Renaming is atomic, so an interrupted run leaves no half picture behind.
  const unfinished = path.join(CACHE, randomUUID());
  await mkdir(CACHE, { recursive: true });
  await writeFile(unfinished, jpeg);
  await rename(unfinished, file);
  return jpeg;
}

export const piecePicture = (piece: Piece, view: View) =>
  render({ width: 900, height: 1200 }, VIEWS[view](piece));

export const pieceThumbnail = (piece: Piece) => render({ width: 540, height: 720 }, front(piece));

export const coverPicture = (pieces: Piece[], backdrop: Backdrop) =>
  render({ width: 1600, height: 900 }, cover(pieces, backdrop));

export const bannerPicture = (pieces: Piece[], backdrop: Backdrop) =>
  render({ width: 1600, height: 800 }, banner(pieces, backdrop));

export const avatarPicture = (n: number) => render({ width: 400, height: 400 }, portrait(n));
