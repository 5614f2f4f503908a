import type { Paper } from './paper';

export const SEND_LABEL = 'Print or save as PDF';

/** Opens the print dialog, and resolves when it closes. expo-print would print the app's own page instead. */
export async function sendPdf(html: string, fileName: string, _paper: Paper): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: fileName });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Chromium names the file after the outer page.
  const appTitle = document.title;
  document.title = fileName;
  try {
    await new Promise((resolve) => {
      frame.contentWindow?.addEventListener('afterprint', resolve);
      frame.contentWindow?.print();
    });
  } finally {
    document.title = appTitle;
    frame.remove();
  }
}
