import type { Picture } from './types';

/** Rejects when the file is not an image. The manipulator's web build resizes in JavaScript, which freezes the page. */
export async function openPicture(uri: string): Promise<Picture> {
  const file = await (await fetch(uri)).blob();
  const [signature] = new Uint8Array(await file.slice(0, 1).arrayBuffer());
  const bitmap = await createImageBitmap(file);
  return {
    width: bitmap.width,
    height: bitmap.height,
    signature,
    async encode({ width, height }, format, quality) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas.');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      const address = canvas.toDataURL(`image/${format}`, quality);
      return { uri: address, base64: address.slice(address.indexOf(',') + 1) };
    },
    release: () => bitmap.close(),
  };
}
