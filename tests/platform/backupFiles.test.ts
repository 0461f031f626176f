import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { backupFiles } from '@/platform/backupFiles';

import { disk, File, PIPE_PROVIDER } from '../mocks/fileSystem';

const TEXT = 'Zürich '.repeat(100_000);

function pick(uri) {
  disk.clear();
  const file = new File(uri);
  file.write(TEXT);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, size: file.size }] });
  return backupFiles.pick();
}

test.each([
  ['ios', 'file:///tmp/Inbox/backup%202.json'],
  ['android', 'content://downloads/document/7'],
  ['android', `${PIPE_PROVIDER}/document/7`],
])('on %s, %s is read whole and no copy stays', async (system, uri) => {
  jest.replaceProperty(Platform, 'OS', system);
  const pieces = [];
  for await (const piece of (await pick(uri)).pieces()) pieces.push(piece);
  expect(Buffer.concat(pieces).equals(Buffer.from(TEXT))).toBe(true);
  expect([...disk.keys()]).toEqual([uri]);
});
