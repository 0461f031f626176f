import { screen } from '@testing-library/react-native';

import { currentSetup, isPro } from '@/stores/session';
import { changeSetup } from '@/stores/settings';
import { startApp } from '@/stores/startup';

import storage, { values } from '../mocks/asyncStorage';
import { File } from '../mocks/fileSystem';
import { SIGNATURE_PNG } from '../mocks/images';
import { exportedFile, importFile, pdfHtml, setUpPhone, wipePhone, writeReport } from '../stores/phone';
import { fixture } from '../support/released';
import { allById, byId, launch, previewHtml, scribble, tap, type, wait, WATERMARK } from './user';

const { store, logos } = JSON.parse(fixture('phone-1.1.0'));
const [first, , shared] = JSON.parse(fixture('backup-1.1.0')).reports;

function install(phone) {
  wipePhone();
  for (const [key, value] of Object.entries(phone.store)) values.set(key, value);
  for (const [name, png] of Object.entries(phone.logos))
    new File(`file:///documents/logos/${name}`).write(png, { encoding: 'base64' });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 15, 10) });
  install({ store, logos });
});

test('on the data of 1.1.0, an old PDF is whole and the next job is signed under the next number', async () => {
  await launch();
  expect(isPro()).toBe(true);
  await tap(screen.getByText(first.clientName), 'create-pdf');
  for (const fact of [
    first.signaturePng,
    logos[first.frozen.company.logoUri],
    'Muster Sanitär',
    'Repair',
    'Beat Beispiel',
  ]) {
    expect(previewHtml()).toContain(fact);
  }
  await tap('preview-done', 'new-report');
  await type('client-name', 'Keller AG');
  await tap('type-site', 'span-suggestion', 'sign');
  await type('signer-name', 'R. Keller');
  await scribble();
  await tap('signature-confirm');
  for (const fact of ['Zweite GmbH', '0002', SIGNATURE_PNG]) expect(previewHtml()).toContain(fact);
  expect(previewHtml()).not.toContain(WATERMARK);
});

test('a report shared in 1.1.0 keeps its labels from now on, and a renamed slot knows its default', async () => {
  await startApp();
  expect(currentSetup().slots[0]).toMatchObject({ label: 'Entkalken', renamedFrom: 'repair' });
  await changeSetup(({ slots }) => ({
    slots: slots.map((slot) => ({ ...slot, label: 'Other', defaultKey: undefined })),
  }));
  expect(await pdfHtml(shared.id)).toContain('Maintenance');
});

test('the update shows its progress, names a full disk, and Retry finishes it', async () => {
  let fail;
  storage.multiSet.mockImplementationOnce(() => new Promise((_, reject) => (fail = reject)));
  await launch();
  expect(byId('migration')).toHaveTextContent(/Updating your data… 0%/);
  fail(new Error('disk full'));
  await wait();
  expect(byId('trouble')).toHaveTextContent(/It is unchanged\. Free some storage/);
  expect(Object.fromEntries(values)).toEqual(store);
  await tap('retry');
  expect(allById('report-row')).toHaveLength(5);
});

describe('the data of 2.0.0', () => {
  const contentOf = (backup) => ({ ...JSON.parse(backup), exportedAt: undefined, version: undefined });

  test('opens whole, is found through its stored index, and goes on with the next number', async () => {
    install(JSON.parse(fixture('phone-2.0.0')));
    await startApp();
    expect(contentOf(await exportedFile())).toMatchObject(contentOf(fixture('backup-2.0.0')));
    expect(await writeReport()).toMatchObject({ numberPrefix: 'ZG-', number: 4 });
    await launch();
    await type('search', 'füllventil');
    await wait(600);
    expect(byId('report-row')).toHaveTextContent(/Linden Immobilien/);
  });

  test('imports whole from its backup', async () => {
    await setUpPhone();
    await importFile(fixture('backup-2.0.0'));
    expect(contentOf(await exportedFile())).toMatchObject(contentOf(fixture('backup-2.0.0')));
  });
});
