import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from './contracts';
import { downloadFile } from './download.web';

const PIECE_BYTES = 512 * 1024;

export const backupFiles: BackupFiles = {
  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    if (!file) return undefined;
    return {
      size: file.size,
      async *pieces() {
        for (let start = 0; start < file.size; start += PIECE_BYTES) {
          yield new Uint8Array(await file.slice(start, start + PIECE_BYTES).arrayBuffer());
        }
      },
    };
  },
  async create(name) {
    const parts: Blob[] = [];
    return {
      append: async (text) => void parts.push(new Blob([text])),
      share: async () => downloadFile(name, new Blob(parts, { type: 'application/json' })),
    };
  },
};
