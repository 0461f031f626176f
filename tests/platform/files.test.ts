import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';

import { pickLogo, snapshotSignature } from '@/platform/images';
import { makePdf } from '@/platform/pdfFile';

import { disk, File } from '../mocks/fileSystem';
import { SIGNATURE_PNG } from '../mocks/images';
import { printToFileAsync } from '../mocks/print';

const pdf = () => makePdf('<p>Report</p>', 'Report 1.pdf');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('a PDF', () => {
  test('is A4 and leaves from the cache under its own name', async () => {
    await (await pdf()).share();
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
    expect(shareAsync.mock.lastCall[0]).toMatch(/^file:\/\/\/cache\/.*\/Report%201\.pdf$/);
  });

  test.each(['Müller & Söhne.pdf', "L'Atelier (100%) #2.pdf", 'Keller [Bau] | A^B.pdf'])(
    'keeps the name %s',
    async (name) => {
      await (await makePdf('<p>Report</p>', name)).share();
      expect(new File(shareAsync.mock.lastCall[0])).toMatchObject({ name, exists: true });
    },
  );

  test('that hangs times out, and the next one prints', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([pdf(), pdf()]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(30_000);
    expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  test('opens one share sheet at a time, also after a failed one', async () => {
    const { share } = await pdf();
    shareAsync.mockRejectedValueOnce(new Error('no activity'));
    await expect(share()).rejects.toThrow();
    await Promise.all([share(), share()]);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('is pruned after a day', async () => {
    await (await pdf()).share();
    jest.advanceTimersByTime(25 * 60 * 60 * 1000);
    await pdf();
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  test('is attached to a mail', async () => {
    await (await pdf()).mail('Report 1');
    expect(composeAsync).toHaveBeenCalledWith({
      subject: 'Report 1',
      attachments: [expect.stringMatching(/\.pdf$/)],
    });
  });

  test('goes through the share sheet without a mail account', async () => {
    isAvailableAsync.mockResolvedValueOnce(false);
    await (await pdf()).mail('A & B');
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(openURL).toHaveBeenCalledWith('mailto:?subject=A%20%26%20B');
  });
});

describe('the snapshot of a signature', () => {
  const snapshot = (toDataURL) => snapshotSignature({ toDataURL }, { x: 0, y: 0, width: 1, height: 1 });

  test('takes base64 with line breaks', async () => {
    expect(await snapshot((done) => done(SIGNATURE_PNG.replace(/.{64}/g, '$&\r\n')))).toBe(SIGNATURE_PNG);
  });

  test('leaves no file behind', async () => {
    disk.clear();
    await snapshot((done) => done(SIGNATURE_PNG));
    expect([...disk.keys()]).toEqual([]);
  });

  test.each([
    ['never calls back', () => {}],
    ['calls back empty', (done) => done('')],
  ])('fails when the drawing %s', async (_, toDataURL) => {
    const result = snapshot(toDataURL).catch(() => 'failed');
    await jest.advanceTimersByTimeAsync(5000);
    expect(await result).toBe('failed');
  });
});

test('a cancelled photo picker gives no logo', async () => {
  expect(await pickLogo()).toBeUndefined();
});
