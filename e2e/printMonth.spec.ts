import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { crewJanuary, firm, FULL_DAY, ordinaryJanuary, weekdaysOf, weekly } from '../tests/month/samples';
import { LOGO } from '../tests/pdf/samples';
import { expectSoundPrint, inBothEngines } from './support/printing';

const ABSENCES = {
  en: ['Holiday 5 days', 'Public holiday 1 day', 'Sickness 0.5 days', '121.00 123.50'],
  de: ['Ferien 5 Tage', 'Feiertag 1 Tag', 'Krankheit 0.5 Tage', '121.00 123.50'],
  fr: ['Vacances 5 jours', 'Jour férié 1 jour', 'Maladie 0,5 jour', '121,00 123,50'],
  it: ['Vacanze 5 giorni', 'Giorno festivo 1 giorno', 'Malattia 0.5 giorni', '121.00 123.50'],
};

inBothEngines((print) => {
  for (const language of LANGUAGES) {
    test(`prints an ordinary month on one page, ${language}`, async ({ page }, info) => {
      const t = translator(language);
      const { pages } = await expectSoundPrint(
        print,
        page,
        info,
        ordinaryJanuary(language).document({}, {}, LOGO),
      );
      expect(pages).toHaveLength(1);
      const figures = [
        `${t('month.worked')} 121:00`,
        `${t('month.target')} 168:00`,
        `${t('month.balance')} +5:00`,
      ];
      const rest = [
        'Anna Muster',
        'Arzttermin um 14 Uhr',
        t('month.employeeSigns'),
        t('month.supervisorSigns'),
      ];
      for (const text of [...figures, ...ABSENCES[language], ...rest]) expect(pages[0].text).toContain(text);
      expect(new Set(pages[0].text.match(/\d\d\.01\./g)).size).toBe(31);
    });
  }

  test('fits 23 working days with two clients each on one page', async ({ page }, info) => {
    const own = firm({ language: 'fr', targets: [weekly(42)] });
    for (const day of weekdaysOf('2027-03')) {
      own.work(day, [FULL_DAY[0]]);
      own.work(day, [FULL_DAY[1]], { clientName: 'Gemeindeverwaltung Schwarzenbach' });
    }
    const { pages } = await expectSoundPrint(print, page, info, own.document({ month: '2027-03' }, {}, LOGO));
    expect(pages).toHaveLength(1);
  });

  test('runs a busy month on under repeated heads', async ({ page }, info) => {
    const own = firm();
    for (const day of weekdaysOf('2027-01')) {
      for (const hour of [7, 9, 11, 13, 15])
        own.work(day, [{ start: `${hour}`, end: `${hour + 1}` }], { notes: 'Stairs swept' });
    }
    const { pages } = await expectSoundPrint(print, page, info, own.document());
    expect(pages.length).toBeGreaterThan(1);
    for (const { text } of pages) expect(text).toMatch(/Anna Muster.*Date Client No\./);
    expect(pages.at(-1)?.text).toContain('105:00 105.00 105.00');
  });

  test('prints a summary, then a page for each person with hours or absences', async ({ page }, info) => {
    const { pages } = await expectSoundPrint(
      print,
      page,
      info,
      crewJanuary('de').document({}, { today: '2027-01-26' }, LOGO),
    );
    const headings = pages.map(({ text }) => text.match(/Übersicht|Anna|Beat|Carla|Dario/)?.[0]);
    expect(headings).toEqual(['Übersicht', 'Anna', 'Beat', 'Carla']);
  });
});
