import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync as canComposeMail } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import pTimeout from 'p-timeout';

import type { MakePdf } from './contracts';
import { outboxFile, shareFile } from './outbox';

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
  const share = () =>
    shareFile(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: fileName });

  return {
    share,
    async mail(subject) {
      if (await canComposeMail()) return void (await composeAsync({ subject, attachments: [file.uri] }));
      // A mailto: link takes no attachment, so the share sheet carries the file, mail app or not.
      await Promise.all([share(), openURL(`mailto:?subject=${encodeURIComponent(subject)}`).catch(() => {})]);
    },
  };
};
