import { downloadFile } from './download.web';
import type { shareWorkbook as onPhones } from './workbookFile';

export const shareWorkbook: typeof onPhones = async (fileName, bytes) =>
  downloadFile(fileName, new Blob([bytes.slice()], { type: 'application/octet-stream' }));
