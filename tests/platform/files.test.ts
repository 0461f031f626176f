import { launchImageLibraryAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickLogo, snapshotSignature } from '@/platform/images';
import { makePdf } from '@/platform/pdfFile';
import { LOGO } from '@/services/pdf/geometry';

import { disk, File } from '../mocks/fileSystem';
import { lastImage, SIGNATURE_PNG } from '../mocks/images';
import { mailApp, resetMailApp } from '../mocks/mailComposer';
import { printToFileAsync } from '../mocks/print';

const pdf = () => makePdf('<p>Report</p>', 'Report 1.pdf');

beforeEach(() => {
  jest.clearAllMocks();
  resetMailApp();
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

  test('gets its own sheet after that of another file', async () => {
    const files = [await pdf(), await makePdf('<p>Other</p>', 'Report 2.pdf')];
    await Promise.all(files.map((file) => file.share()));
    expect(shareAsync.mock.calls.map(([uri]) => new File(uri).name)).toEqual([
      'Report 1.pdf',
      'Report 2.pdf',
    ]);
  });

  test('is pruned after a day', async () => {
    await (await pdf()).share();
    jest.advanceTimersByTime(25 * 60 * 60 * 1000);
    await pdf();
    expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  });

  describe.each(['ios', 'android'])('on %s', (system) => {
    const MAIL = { subject: 'Report 1 – A & B', recipients: ['r@keller.example'] };
    beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

    test('is attached to an addressed mail', async () => {
      expect(await (await pdf()).mail(MAIL)).toBe(true);
      expect(composeAsync).toHaveBeenCalledWith({ ...MAIL, attachments: [expect.stringMatching(/\.pdf$/)] });
      expect(shareAsync).not.toHaveBeenCalled();
    });

    test('goes through the share sheet alone without a mail account', async () => {
      mailApp.isSetUp = false;
      expect(await (await pdf()).mail(MAIL)).toBe(true);
      expect(shareAsync).toHaveBeenCalledTimes(1);
      expect(openURL).not.toHaveBeenCalled();
    });

    test('counts as handed over unless the system says that the mail was discarded', async () => {
      mailApp.outcome = 'cancelled';
      expect(await (await pdf()).mail(MAIL)).toBe(system === 'android');
    });
  });
});

describe('the snapshot of a signature', () => {
  const snapshot = (toDataURL) =>
    snapshotSignature({ toDataURL }, { width: 300, height: 150 }, { x: 0, y: 0, width: 1, height: 1 });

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

test.each([
  ['square', 3000, 3000],
  ['wide', 3000, 600],
])('a %s logo keeps its shape, and 300 dpi at its printed size', async (_, width, height) => {
  lastImage.source = { width, height };
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photos/logo.heic' }] });
  await pickLogo();
  const printedInches = Math.min(LOGO.height, (LOGO.width * height) / width) / 96;
  expect(lastImage.size.width / lastImage.size.height).toBe(width / height);
  expect(lastImage.size.height / printedInches).toBeGreaterThanOrEqual(300);
});
