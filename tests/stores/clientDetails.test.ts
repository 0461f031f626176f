import fc from 'fast-check';

import { buildSuggestions } from '@/domain/suggestions';
import { closeDrafts, getReport } from '@/stores/draft';
import { chooseSite, setClient, setDetails } from '@/stores/reportEdits';
import { repeatForToday, startReport } from '@/stores/reportLifecycle';
import { repository } from '@/stores/session';

import { restartAndOpen } from './editorSteps';
import { setUpPhone, writeReport } from './phone';

const NOTHING = { siteAddress: '', clientEmail: '', language: undefined };
const KNOWN = {
  Favre: { siteAddress: 'Rue du Lac 4', clientEmail: 'favre@example.ch', language: 'fr' },
  Meier: { siteAddress: 'Via Nassa 1', clientEmail: 'meier@example.ch', language: 'it' },
  'Meier Bau AG': { ...NOTHING, siteAddress: 'Werkhof 2' },
};

let id;
let suggestions;
let managed;
const report = () => getReport(id);
const details = () => {
  const { siteAddress, clientEmail, language } = report();
  return { siteAddress, clientEmail, language };
};
const pick = (name) => setClient(id, suggestions, name);
function typeOut(name) {
  for (let length = 0; length <= name.length; length++) pick(name.slice(0, length));
}

beforeEach(async () => {
  await setUpPhone();
  for (const [clientName, known] of Object.entries(KNOWN)) await writeReport({ clientName, ...known });
  await writeReport({ clientName: 'Verwaltung', siteAddress: 'Ahornweg 1' });
  managed = await writeReport({ clientName: 'Verwaltung', siteAddress: 'Lindenweg 12', language: 'de' });
  suggestions = buildSuggestions(await repository().reports.lastCreated(10));
  id = await startReport();
});
afterEach(closeDrafts);

test('after any chips and typing, the report holds the details of its client and of no other', () => {
  const names = fc.constantFrom(...Object.keys(KNOWN), 'Meierhof', 'Favre & Fils', '');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(pick, typeOut), names), { minLength: 1 }), (steps) => {
      for (const [enter, name] of steps) {
        enter(name);
        expect(details()).toEqual(KNOWN[name] ?? NOTHING);
      }
    }),
    { seed: 20270107, numRuns: 30 },
  );
});

test('a name typed in other case and spacing is the same client', () => {
  typeOut(' meier  bau ag ');
  expect(details()).toEqual(KNOWN['Meier Bau AG']);
});

test.each([{ siteAddress: 'Cellar' }, { clientEmail: 'own@example.ch' }, { language: 'de' as const }])(
  'what the user set stays when the client changes: %j',
  (own) => {
    pick('Favre');
    setDetails(id, own);
    typeOut('Meier');
    expect(details()).toEqual({ ...KNOWN.Meier, ...own });
  },
);

test('filled-in details still follow the client after a restart', async () => {
  pick('Favre');
  await restartAndOpen(id);
  pick('Meier Bau AG');
  expect(details()).toEqual(KNOWN['Meier Bau AG']);
});

test('among several sites none is guessed, and the chosen one follows the client', () => {
  pick('Verwaltung');
  expect(report().siteAddress).toBe('');
  chooseSite(id, 'Ahornweg 1');
  pick('Favre');
  expect(details()).toEqual(KNOWN.Favre);
});

test('a repeated report gives up its details for another client, but not for a slip of the finger', async () => {
  await repeatForToday(managed.id, (copyId) => (id = copyId));
  pick('Verwaltungx');
  expect(details()).toEqual(NOTHING);
  pick('Verwaltung');
  expect(details()).toEqual({ ...NOTHING, siteAddress: 'Lindenweg 12', language: 'de' });
  pick('Favre');
  expect(details()).toEqual(KNOWN.Favre);
});
