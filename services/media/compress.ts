import { Refusal } from '@/utils/refusal';
import { openPicture } from './picture';
import type { EncodedImage, ImageFormat, Picture, PixelSize } from './types';

export interface ImageLimit {
  /** Pixels on the longer side. */
  edge: number;
  bytes: number;
}

export interface CompressedImage extends EncodedImage {
  format: ImageFormat;
}

export const STORED_IMAGE: ImageLimit = { edge: 1600, bytes: 500_000 };

export const NOT_AN_IMAGE = "That file can't be read as an image. Choose a JPEG or PNG.";

const QUALITIES: Record<ImageFormat, number[]> = { jpeg: [0.85, 0.7, 0.55], png: [1] };

/** PNG, GIF and WebP files can have clear parts, which JPEG would turn black. */
const MAY_BE_CLEAR = new Set<number | undefined>([0x89, 0x47, 0x52]);

/** Never enlarges, and leaves at least one pixel on each side. */
function fitted({ width, height }: PixelSize, edge: number): PixelSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Encoders take no byte target, so this gives up quality first and then pixels until the file fits. */
async function encodeWithin(picture: Picture, limit: ImageLimit): Promise<CompressedImage> {
  const format = MAY_BE_CLEAR.has(picture.signature) ? 'png' : 'jpeg';
  let edge = Math.min(limit.edge, Math.max(picture.width, picture.height));
  while (edge >= 1) {
    let bytes = 0;
    for (const quality of QUALITIES[format]) {
      const encoded = await picture.encode(fitted(picture, edge), format, quality);
      bytes = (encoded.base64.length * 3) / 4;
      if (bytes <= limit.bytes) return { ...encoded, format };
    }
    // Bytes go with the area, and the tenth off makes the next try likely to be the last.
    edge = Math.floor(edge * Math.sqrt(limit.bytes / bytes) * 0.9);
  }
  throw new Refusal(NOT_AN_IMAGE);
}

/** Encodes anew, which also drops the camera's metadata, such as where the photo was taken. */
export async function compressImage(uri: string, limit: ImageLimit): Promise<CompressedImage> {
  const picture = await openPicture(uri).catch(() => {
    throw new Refusal(NOT_AN_IMAGE);
  });
  return encodeWithin(picture, limit).finally(picture.release);
}
