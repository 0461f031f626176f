import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import NativeSvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { STANDARD_LAYOUT } from '@/domain/setup';
import { editReport, flushDrafts } from '@/stores/draft';
import { showToast } from '@/stores/feedback';
import { reopenSigned, signReport } from '@/stores/reportLifecycle';
import { currentSetup, repository } from '@/stores/session';
import { changeSetup } from '@/stores/settings';

import { ImageManipulator, SIGNATURE_PNG } from '../mocks/images';
import { allTicked, materials } from '../pdf/samples';
import { currentReport, setUpPhone, sign, writeReport } from '../stores/phone';
import { draw, resizePad, scribble, strokes, touch } from './pen';
import { allById, byId, launch, previewHtml, tap, type, wait } from './user';

async function writeJob(changes = {}) {
  const { id } = await writeReport();
  editReport(id, () => changes);
  await flushDrafts();
  return id;
}

async function openSigning() {
  await launch();
  await tap(allById('report-row')[0], 'sign');
}

async function fillIn() {
  await type('signer-name', 'R. Keller');
  await scribble();
}

const changeTemplate = (changes) =>
  changeSetup(({ template }) => ({ template: { ...template, ...changes } }));

const failNextImage = () =>
  ImageManipulator.manipulate.mockImplementationOnce(() => {
    throw new Error('out of memory');
  });

const { toDataURL } = NativeSvgViewModule;

beforeEach(async () => {
  jest.useFakeTimers();
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale: 1 } });
  NativeSvgViewModule.toDataURL = toDataURL;
  await setUpPhone();
});

describe('what the customer reads', () => {
  test('the summary gives the whole total, and counts the work and material that it leaves out', async () => {
    const id = await writeJob({
      date: '2027-01-26',
      materials: materials(5),
      checks: allTicked(currentSetup()),
    });
    editReport(id, ({ timeEntries: [morning] }) => ({
      timeEntries: [morning, { ...morning, id, start: '13:00', end: '17:29', breakMin: 0, rate: 100 }],
    }));
    await flushDrafts();
    await openSigning();
    expect(screen.getByRole('heading', { name: 'Muster Sanitär' })).toBeOnTheScreen();
    expect(byId('sign-summary')).toHaveTextContent(/Keller AG.*26\.01\.2027/);
    expect(byId('sign-total')).toHaveTextContent('8.98 h');
    expect(byId('sign-weighted')).toHaveTextContent('11.23 h weighted');
    expect(byId('sign-tasks')).toHaveTextContent('Repair and 18 more');
    expect(byId('sign-materials')).toHaveTextContent(/^1\.5 m Copper.* and 4 more$/);
  });

  test('weighted hours that equal the total are not repeated', async () => {
    const id = await writeJob();
    editReport(id, ({ timeEntries: [morning] }) => ({ timeEntries: [{ ...morning, rate: 100 }] }));
    await flushDrafts();
    await openSigning();
    expect(byId('sign-total')).toHaveTextContent('4.5 h');
    expect(allById('sign-weighted')).toHaveLength(0);
  });

  test('the whole report has number, revision, header and footer, and ink and name survive the trip', async () => {
    await changeTemplate({ headerText: 'Day and night', footerText: 'Payable within 30 days' });
    const id = await writeJob({ materials: materials(5), notes: 'Valve replaced', orderReference: 'B-77' });
    await sign(id);
    await reopenSigned(id);
    await openSigning();
    await fillIn();
    const drawn = strokes();
    await tap('sign-details');
    const texts = [
      'No. 0001 · Revision 2',
      'Day and night',
      'B-77',
      '07:00 – 12:00',
      'Anna Muster · Break 0:30',
      '150%',
      '6.75 h weighted',
      'Copper pipe 5',
      'Valve replaced',
    ];
    for (const text of [...texts, 'Payable within 30 days'])
      expect(byId('whole-report')).toHaveTextContent(text, { exact: false });
    await tap('modal-close');
    expect(drawn).toHaveLength(1);
    expect(strokes()).toEqual(drawn);
    expect(byId('signature-confirm')).toBeEnabled();
  });

  test('what the layout keeps off the PDF is in neither', async () => {
    await repository().saveEntitlement({ proUnlocked: true });
    await changeTemplate({ layout: { ...STANDARD_LAYOUT, hidden: ['materials', 'notes'] } });
    await writeJob({ materials: materials(1), notes: 'Tenant was rude' });
    await openSigning();
    expect(byId('sign-summary')).not.toHaveTextContent(/Copper|rude/);
    await tap('sign-details');
    expect(byId('whole-report')).not.toHaveTextContent(/Copper|rude/);
  });

  test('only those who signed for this client at this site are offered', async () => {
    for (const [clientName, siteAddress, signerName] of [
      ['Keller AG', 'Lindenweg 12', 'A. Linden'],
      ['Keller AG', 'Ahornweg 1', 'B. Ahorn'],
      ['Favre', 'Lindenweg 12', 'C. Favre'],
    ])
      await signReport(await writeJob({ clientName, siteAddress, date: '2020-01-06' }), {
        signerName,
        signaturePng: SIGNATURE_PNG,
      });
    await writeJob({ siteAddress: 'lindenweg  12' });
    await openSigning();
    expect(byId('signer-suggestion')).toHaveTextContent('A. Linden');
    await tap('signer-suggestion');
    expect(byId('signer-name')).toHaveDisplayValue('A. Linden');
  });

  test('a French-speaking customer meets French in units, sheets, errors and dialogs', async () => {
    await writeJob({ materials: [{ ...materials(1)[0], name: 'Vanne', unit: 'Stk.' }] });
    await launch();
    await tap('report-row');
    act(() => showToast({ message: 'Row removed.', tone: 'secondary' }));
    await tap('sign', 'report-language', 'language-fr');
    expect(allById('toast')).toHaveLength(0);
    expect(byId('sign-total')).toHaveTextContent('4,5 h');
    expect(byId('sign-materials')).toHaveTextContent('1,5 pce Vanne');
    await tap('report-language');
    expect(byId('sheet-done')).toHaveTextContent('Annuler');
    await tap('sheet-done', 'sign-details');
    expect(byId('whole-report')).toHaveTextContent(/Rapport de travail.*Temps de travail.*1,5 pce/);
    await tap('modal-close');
    await type('signer-name', 'x'.repeat(201));
    expect(screen.getByText(/200 caractères/)).toBeOnTheScreen();
    await fillIn();
    failNextImage();
    await tap('signature-confirm');
    expect(byId('toast')).toHaveTextContent(/Elle est toujours là/);
    await tap('back');
    expect(screen.getByText(/pas confirmée/)).toBeOnTheScreen();
    expect(byId('dialog-cancel')).toHaveTextContent('Annuler');
    await tap('dialog-cancel', 'signature-confirm');
    expect(previewHtml()).toContain('>pce<');
  });
});

describe('signing', () => {
  beforeEach(async () => {
    await writeJob();
    await openSigning();
  });

  test('the pad says what is missing until Confirm is on', async () => {
    const expectMissing = (text) => {
      expect(byId('sign-hint')).toHaveTextContent(text);
      expect(byId('signature-confirm')).toBeDisabled();
    };
    expectMissing('Enter your name and sign here');
    await draw([50, 50], [51, 51]);
    expectMissing(/Too short/);
    await scribble();
    expectMissing(/enter your name/);
    await type('signer-name', 'R. Keller');
    expect(byId('signature-confirm')).toBeEnabled();
    await tap('signature-clear');
    expectMissing(/^Sign here/);
  });

  test('ten small separate letters are a signature', async () => {
    resizePad(328, 170);
    await type('signer-name', 'R. Keller');
    for (let x = 20; x < 120; x += 10) await draw([x, 88], [x + 3, 80], [x + 6, 88]);
    await tap('signature-confirm');
    expect(currentReport().status).toBe('signed');
  });

  test('a palm on Clear or Confirm in mid-stroke does nothing', async () => {
    await type('signer-name', 'R. Keller');
    touch('down', 0, [20, 50]);
    touch('move', 0, [120, 80]);
    await tap('signature-clear', 'signature-confirm');
    touch('up', 0, [120, 80]);
    expect(strokes()).toHaveLength(1);
    expect(currentReport().status).toBe('draft');
  });

  test('while Confirm works it shows a spinner, and the form is locked', async () => {
    NativeSvgViewModule.toDataURL = (_view, _size, done) => setTimeout(done, 2000, SIGNATURE_PNG);
    await fillIn();
    await tap('signature-confirm');
    expect(byId('signature-confirm')).toBeBusy();
    for (const id of ['signature-clear', 'signer-name', 'report-language']) expect(byId(id)).toBeDisabled();
    await scribble();
    expect(strokes()).toHaveLength(1);
    await wait(2000);
    await wait();
    expect(previewHtml()).toContain('R. Keller');
  });

  test('a failure unlocks the form, and its message goes with a successful retry', async () => {
    await fillIn();
    failNextImage();
    await tap('signature-confirm');
    expect(byId('toast')).toHaveTextContent(/It is still here/);
    await type('signer-name', 'Rita Keller');
    await tap('signature-confirm');
    expect(currentReport().signerName).toBe('Rita Keller');
    expect(allById('toast')).toHaveLength(0);
  });

  test('the keyboard covers no more than the pad', async () => {
    const closed = useKeyboardState.getMockImplementation();
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 336 }));
    fireEvent(byId('signer-name'), 'focus');
    useKeyboardState.mockImplementation(closed);
    expect(byId('signature-area')).toHaveStyle({ flexBasis: 336, flexShrink: 0 });
  });
});
