import { outboxFile, shareFile } from './outbox';

export async function shareWorkbook(fileName: string, bytes: Uint8Array): Promise<void> {
  const file = outboxFile(fileName);
  file.create();
  await file.write(bytes);
  await shareFile(file, {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: fileName,
  });
}
