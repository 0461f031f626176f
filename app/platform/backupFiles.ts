import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { BackupFiles } from './contracts';
import { outboxFile, shareFile } from './outbox';

const PIECE_BYTES = 512 * 1024;

async function* readInPieces(source: File): AsyncGenerator<Uint8Array> {
  // A copy, since not every Android document provider allows reading at a position.
  const copy = new File(Paths.cache, 'incoming-backup');
  // File.copy takes a provider's pipe for an empty file, whereas the older call reads to the end.
  if (Platform.OS === 'android') await copyAsync({ from: source.uri, to: copy.uri });
  else await source.copy(copy, { overwrite: true });
  const handle = copy.open(FileMode.ReadOnly);
  try {
    for (let piece; (piece = handle.readBytes(PIECE_BYTES)).length > 0;) {
      yield piece;
      // Reading is synchronous, so the screen needs a turn to show progress.
      if (piece.length === PIECE_BYTES) await new Promise((resolve) => setTimeout(resolve));
    }
  } finally {
    handle.close();
    copy.delete();
  }
}

export const backupFiles: BackupFiles = {
  async pick() {
    // Any type, as Android may label JSON as octet-stream; uncopied, so that a huge file is refused at once.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, pieces: () => readInPieces(file) };
  },
  async create(name) {
    const file = outboxFile(name);
    file.create();
    return {
      append: async (text) => file.write(text, { append: true }),
      share: () => shareFile(file, { mimeType: 'application/json', UTI: 'public.json' }),
    };
  },
};
