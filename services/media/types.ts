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
  /** Removes the owner's images, exported PDFs, saved camera draft and image caches. */
  wipe(): Promise<void>;
}
