import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import type { Picture } from './types';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function firstByte(uri: string): number | undefined {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(1)[0];
  } finally {
    handle.close();
  }
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Rejects when the file is not an image. */
export async function openPicture(uri: string): Promise<Picture> {
  const signature = firstByte(uri);
  const original = await render(ImageManipulator.manipulate(uri));
  return {
    width: original.width,
    height: original.height,
    signature,
    async encode(size, format, quality) {
      const resized = await render(ImageManipulator.manipulate(original).resize(size));
      const saved = await resized
        .saveAsync({ format: SAVE_FORMATS[format], compress: quality, base64: true })
        .finally(() => resized.release());
      return { uri: saved.uri, base64: saved.base64 ?? '' };
    },
    release: () => original.release(),
  };
}
