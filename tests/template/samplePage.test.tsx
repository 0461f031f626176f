import { fireEvent, screen } from '@testing-library/react-native';

import { PDF_ACCENTS } from '@/constants/tokens';
import { buyPro } from '@/stores/purchase';
import { currentSetup } from '@/stores/session';
import { saveCompany } from '@/stores/settings';

import { values } from '../mocks/asyncStorage';
import { SIGNATURE_PNG } from '../mocks/images';
import { linesOf, pagesOf } from '../pdf/pages';
import { byId, launch, previewHtml, tap, type, wait, WATERMARK } from '../screens/user';
import { setUpPhone, writeReport } from '../stores/phone';
import { openTemplate, sampleHtml } from './steps';

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
});

test('a newcomer sees a watermarked page under their own letterhead, and nothing is stored or numbered', async () => {
  await saveCompany(currentSetup().companies[0], SIGNATURE_PNG);
  await launch();
  const stored = new Map(values);
  await tap('open-settings', 'settings-template', 'sample-open');
  expect(previewHtml()).toBe(sampleHtml());
  expect(pagesOf(previewHtml())).toHaveLength(1);
  for (const part of ['Muster Sanitär', 'Anna Muster', SIGNATURE_PNG, WATERMARK, 'Sample'])
    expect(previewHtml()).toContain(part);
  await tap('modal-close');
  screen.unmount();
  expect(values).toEqual(stored);
  expect((await writeReport()).number).toBe(1);
});

test('the page has no watermark on Pro', async () => {
  await buyPro();
  await openTemplate();
  expect(sampleHtml()).not.toContain(WATERMARK);
});

test('the page follows the texts once the typing pauses, and not letter by letter', async () => {
  await openTemplate();
  const before = sampleHtml();
  for (const text of ['2', '24', '24 h', '24 h <service>']) {
    fireEvent.changeText(byId('template-header'), text);
    await wait(150);
    expect(sampleHtml()).toBe(before);
  }
  await type('template-footer', 'Payable in 30 days');
  await wait(900);
  expect(linesOf(sampleHtml())).toEqual(expect.arrayContaining(['24 h <service>', 'Payable in 30 days']));
});

test('a swatch is its colour without a word, and a typed colour ticks its swatch', async () => {
  await openTemplate();
  expect(screen.queryByText('Red')).toBeNull();
  await tap(screen.getByRole('radio', { name: 'Red' }));
  await wait(900);
  expect(sampleHtml()).toContain(PDF_ACCENTS.red);
  await type('template-accent', '1e7');
  expect(screen.getByText(/Type a colour/)).toBeVisible();
  expect(currentSetup().template.accentColor).toBe(PDF_ACCENTS.red);
  await type('template-accent', ' 1e7b34');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Green');
});
