import { compressImage, type ImageLimit } from '../media/compress';
import type { MediaFiles } from '../media/types';
import { paperFor } from './paper';
import { photosOf, type QuoteDocument } from './quoteDocument';
import { quoteHtml, type InlineImages } from './quoteHtml';
import { sendPdf } from './sendPdf';

// Sharp at the size that they are printed, and small enough that 40 photos and a logo stay under 2 MB.
const PRINTED_PHOTO: ImageLimit = { edge: 200, bytes: 30_000 };
const PRINTED_LOGO: ImageLimit = { edge: 800, bytes: 250_000 };

function imageLimits(quote: QuoteDocument): Map<string, ImageLimit> {
  const limits = new Map(photosOf(quote).map((id) => [id, PRINTED_PHOTO]));
  return quote.logo ? limits.set(quote.logo, PRINTED_LOGO) : limits;
}

/** How many of the quote's images are still on their way from another device. */
export async function countMissingImages(quote: QuoteDocument, media: MediaFiles): Promise<number> {
  const addresses = await Promise.all([...imageLimits(quote).keys()].map((id) => media.uri(id)));
  return addresses.filter((address) => address === null).length;
}

/** iOS prints no local file, so images go in as data. One at a time, because each is decoded at full size. */
async function inlineImages(quote: QuoteDocument, media: MediaFiles): Promise<InlineImages> {
  const images = new Map<string, string>();
  for (const [id, limit] of imageLimits(quote)) {
    const uri = await media.uri(id);
    // A closed quote cannot swap a damaged photo, and must still be exportable.
    const image = uri && (await compressImage(uri, limit).catch(() => null));
    if (image) images.set(id, `data:image/${image.format};base64,${image.base64}`);
  }
  return images;
}

export async function exportQuote(quote: QuoteDocument, media: MediaFiles): Promise<void> {
  const paper = paperFor();
  await sendPdf(quoteHtml(quote, await inlineImages(quote, media), paper), quote.fileName, paper);
}
