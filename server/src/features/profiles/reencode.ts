import type { MultipartFile } from '@fastify/multipart';
import { MAX_PHOTO_PIXELS, PHOTO_TOO_LARGE } from '@music-social/core';
import sharp from 'sharp';
import { invalidField, Refusal } from '../../http/errors';

export const PHOTO_SIDE = 384;
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff']);

export const tooLarge = (message: string) =>
  new Refusal(413, 'too_large', message, { fields: { photo: message } });
const unreadable = (): never => {
  throw invalidField('photo', "That file isn't a photo we can read. Choose a JPEG, PNG or WebP.");
};

/** A small upright square with no metadata: phones leave GPS positions in their photos. */
export async function toProfilePhoto(upload: MultipartFile): Promise<Buffer> {
  const bytes = await upload.toBuffer().catch(() => {
    if (upload.file.truncated) throw tooLarge(PHOTO_TOO_LARGE);
    return unreadable();
  });
  if (!bytes.length) unreadable();
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true });
  const { format, width, height } = await image.metadata().catch(unreadable);
  if (!FORMATS.has(format)) unreadable();
  if (width * height > MAX_PHOTO_PIXELS)
    throw tooLarge('That photo is over 50 megapixels. Choose a smaller one.');
  return image
    .resize(PHOTO_SIDE, PHOTO_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 78, mozjpeg: true })
    .toBuffer()
    .catch(unreadable);
}
