import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { outgoingFile } from './cached-files';

export interface PrintedPage {
  /** The file's name, without its ending. */
  name: string;
  html: string;
  /** In points. */
  margin: number;
}

const A4_POINTS = { width: 595, height: 842 };

/** Makes a PDF of a page and hands it to the share sheet. */
export async function printPage({ name, html, margin }: PrintedPage): Promise<void> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printed = await printToFileAsync({ html, margins, ...A4_POINTS });
  const named = outgoingFile(`${name}.pdf`);
  new File(printed.uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
