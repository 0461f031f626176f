import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { composeAsync, isAvailableAsync as canComposeMail } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import { outboxFile, shareFile } from './outbox';
import type { MakePdf } from './pdfFile.types';

const PRINT_TIMEOUT_MS = 30_000;
// The defaults are US Letter and, on Android, the system's font size.
const A4 = { width: 595, height: 842, textZoom: 100 };

/** expo-print can hang when jobs overlap. */
const printer = new Mutex();

export const makePdf: MakePdf = async (html, fileName) => {
  const printed = await printer.runExclusive(() =>
    pTimeout(printToFileAsync({ html, ...A4 }), { milliseconds: PRINT_TIMEOUT_MS }),
  );
  const file = outboxFile(fileName);
  await new File(printed.uri).move(file);

  async function share() {
    await shareFile(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });
    return true;
  }
  return {
    share,
    async mail(draft) {
      // iOS needs an account in Apple Mail, Android a mail app. A mailto: link would leave without its PDF.
      if (!(await canComposeMail())) return share();
      const { status } = await composeAsync({ ...draft, attachments: [file.uri] });
      // Only iOS ever says so.
      return status !== 'cancelled';
    },
  };
};
