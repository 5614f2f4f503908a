import type { Account } from '../core/account';

/** One owner's image files on this device, by media id. A file never changes once saved. */
export interface MediaFiles {
  /** An address that expo-image and the image manipulator can read, or null while the file is not here. */
  uri(id: string): Promise<string | null>;
  /** Keeps the image at `sourceUri` under `id`. */
  adopt(id: string, sourceUri: string): Promise<void>;
  /** Keeps downloaded bytes under `id`, whole or not at all. */
  save(id: string, bytes: Uint8Array): Promise<void>;
  /** A body for `POST /media` with the file as its `file` part, or null while the file is not here. */
  uploadBody(id: string): Promise<FormData | null>;
  /** The id of every file that is here. */
  ids(): Promise<string[]>;
  remove(id: string): Promise<void>;
  /** Removes the owner's images, exported PDFs and image caches. */
  wipe(): Promise<void>;
}

export interface OpenAccount extends Account {
  media: MediaFiles;
}

export interface PixelSize {
  width: number;
  height: number;
}

export type ImageFormat = 'jpeg' | 'png';

export interface EncodedImage {
  uri: string;
  base64: string;
}

/** A decoded image, turned upright. */
export interface Picture extends PixelSize {
  /** The first byte of its file, which tells the formats apart. */
  signature: number | undefined;
  /** `quality` runs from 0 to 1, and PNG ignores it. */
  encode(size: PixelSize, format: ImageFormat, quality: number): Promise<EncodedImage>;
  /** Frees its pixels now: the garbage collector does not see how large they are. */
  release(): void;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoKind = 'photo' | 'logo';
