import type { Page } from '@playwright/test';

export interface Drawing {
  /** `halves` is red above blue, and `logo` a lettered shape on a clear ground. */
  motif: 'noise' | 'halves' | 'cake' | 'logo';
  width: number;
  height: number;
  type?: 'jpeg' | 'png';
  hue?: number;
}

/** An image file, drawn by the browser. */
export async function drawImage(page: Page, drawing: Drawing): Promise<Buffer> {
  const address = await page.evaluate(({ motif, width, height, type = 'jpeg', hue = 20 }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d')!;
    const box = (color: string, x: number, y: number, across: number, down: number, corner = 0) => {
      pen.fillStyle = color;
      pen.beginPath();
      pen.roundRect(x * width, y * height, across * width, down * height, corner * Math.min(width, height));
      pen.fill();
    };
    if (motif === 'noise') {
      const pixels = pen.createImageData(width, height);
      let state = hue + 1;
      for (let index = 0; index < pixels.data.length; index += 1) {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        pixels.data[index] = index % 4 === 3 ? 255 : state >>> 24;
      }
      pen.putImageData(pixels, 0, 0);
    } else if (motif === 'halves') {
      box('#f00', 0, 0, 1, 0.5);
      box('#00f', 0, 0.5, 1, 0.5);
    } else if (motif === 'cake') {
      box(`hsl(${hue} 50% 90%)`, 0, 0, 1, 1);
      box('#fff', 0.18, 0.74, 0.64, 0.05, 0.03);
      box(`hsl(${hue} 55% 42%)`, 0.26, 0.38, 0.48, 0.36, 0.04);
      box('#fff6e8', 0.26, 0.57, 0.48, 0.05);
      box(`hsl(${hue} 65% 68%)`, 0.24, 0.35, 0.52, 0.13, 0.06);
      box('#c2273b', 0.465, 0.26, 0.07, 0.095, 0.05);
    } else {
      box(`hsl(${hue} 55% 32%)`, 0, 0, 1, 1, 0.5);
      Object.assign(pen, { fillStyle: '#fff', textAlign: 'center', textBaseline: 'middle' });
      pen.font = `bold ${Math.min(width, height) * 0.42}px serif`;
      pen.fillText(width > height ? 'HARBOUR' : 'HB', width / 2, height * 0.52);
    }
    return canvas.toDataURL(`image/${type}`, 0.9);
  }, drawing);
  return Buffer.from(address.split(',')[1]!, 'base64');
}

/** The same JPEG, with the Exif tag by which a camera says "turn this a quarter clockwise". */
export function turnedClockwise(jpeg: Buffer): Buffer {
  const exif = 'ffe1 0022 457869660000 4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000';
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif.replaceAll(' ', ''), 'hex'), jpeg.subarray(2)]);
}

/** Presses the button and answers the browser's file chooser. */
export async function chooseFile(page: Page, button: string, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button, exact: true }).click();
  const mimeType = { jpg: 'image/jpeg', png: 'image/png' }[name.slice(-3)] ?? 'text/plain';
  await (await chooser).setFiles({ name, mimeType, buffer });
}
