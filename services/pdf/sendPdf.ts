import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { created, printFolder } from '../media/folders';
import { PAGE_MARGIN, type Paper } from './paper';

export const SEND_LABEL = 'Share PDF';

/** Resolves when the share sheet closes. The file stays, since the receiving app may read it later. */
export async function sendPdf(html: string, fileName: string, { width, height }: Paper): Promise<void> {
  const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };
  // Only iOS reads `margins`. Without `textZoom`, Android would print at the phone's own text size.
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const named = new File(created(printFolder()), `${fileName}.pdf`);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: named.name });
}
