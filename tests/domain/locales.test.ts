import de from '@/locales/de.json';
import en from '@/locales/en.json';
import fr from '@/locales/fr.json';
import it from '@/locales/it.json';

const flatten = (value, path = '') =>
  typeof value === 'string'
    ? [[path, value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, `${path}/${key}`));
const placeholders = (text) => (text.match(/%\{\w+\}/g) ?? []).sort();
const english = new Map(flatten(en));

const EVERYWHERE = ['Pro', 'PDF', 'Logo', 'h:mm', 'Smart Share', 'Excel'];

describe.each([
  [
    'de',
    de,
    [
      '%{label} (optional)',
      'Total',
      'Checkbox',
      'Filter',
      'Status',
      'UID',
      'Name',
      'Material',
      'Revision %{number}',
      'Upgrade',
      'Version %{version}',
      'Orange',
    ],
  ],
  [
    'fr',
    fr,
    [
      'Total',
      'Absence',
      'Absences',
      'Accident',
      'Clients',
      'Minutes',
      '%{minutes} min',
      'Client',
      'Date',
      'Signature',
      'Version %{version}',
      'Orange',
      'Violet',
    ],
  ],
  ['it', it, ['Backup', '%{minutes} min']],
])('%s', (_, phrases, sameAsEnglish) => {
  test('differs from English but for the words that the two share', () => {
    const same = flatten(phrases).flatMap(([key, text]) => (text === english.get(key) ? [text] : []));
    expect(new Set(same)).toEqual(new Set([...EVERYWHERE, ...sameAsEnglish]));
  });

  test('fills the same placeholders', () => {
    for (const [key, text] of flatten(phrases))
      expect([key, placeholders(text)]).toEqual([key, placeholders(english.get(key))]);
  });
});
