import { shiftDay } from '@/domain/calendar';

import { FaultyStore } from './faultyStore';
import { exportBackup, generator, openWith } from './generate';

const list = (text) => text.split(' ');
const BEGINNINGS = list(
  'Ab Bach Baum Berg Bö Brun Bür Ca Da D’A Eg Fa Fisch Frei Gerb Graf Hä Hof Hub Im Jo Kell Ko Küng Lü Mar Mei Mo Mül Nguy Ott Pe Ro Schmi Schwei Stei Ște Su Tho Vo Wal Wy Zim Zü',
);
const MIDDLES = ['', '', ...list('ba ber chen da fă ge gi la le li ma ne ni ra ri sa ta ti va')];
const ENDINGS = list('er mann ler li ini etti oz ard et ić escu egger hofer acher ễn bühl matt ier az on');
const FIRMS = ['', '', '', ...list('AG GmbH SA Immobilien Treuhand Bau Garage Bäckerei Verwaltung')];
const ROADS = list('strasse weg gasse platz rain halde');
const TOWNS = list('ikon wil dorf ingen bach berg');
const STEMS = list(
  'Kupfer Chromstahl Messing Press Eck Füll Ablauf Rückschlag Sicherheits Thermostat Brause Heiz Umwälz Dicht Spül Wasch Boden Druck Filter Anschluss Übergangs Gewinde Kunststoff Wand',
);
const PARTS = list(
  'rohr ventil bogen muffe schlauch pumpe ring kasten hahn sieb schelle mischer fitting patrone',
);
const WORK = list(
  'ersetzt geprüft gereinigt entkalkt montiert undicht verstopft defekt eingestellt bestellt im der und mit bei Keller Küche Bad Dach Wohnung Mieter informiert Folgetermin nötig remplacé fuite contrôlé sostituito perdita Boiler Leitung Wasser links rechts',
);

/**
 * Like `history`, but as varied as real work: about a client for every three reports, some of them regulars,
 * thousands of sites and materials, no two notes alike, two companies and people, and back-dated reports.
 */
export function variedHistory(count, { seed = 1, imageLength = 0 } = {}) {
  const data = generator(seed);
  const { below, pick } = data;
  const name = () => pick(BEGINNINGS) + pick(MIDDLES) + pick(ENDINGS);
  const part = () => pick(STEMS) + pick(PARTS);
  const some = (length, make) => Array.from({ length }, make);
  const site = () =>
    `${name()}${pick(ROADS)} ${1 + below(120)}, ${8000 + below(900)} ${pick(BEGINNINGS)}${pick(TOWNS)}`;
  const clients = some(Math.ceil(count / 3), () => ({
    name: `${name()} ${pick(FIRMS)}`.trim(),
    sites: some(1 + below(3), site),
  }));

  const setup = data.setup();
  setup.companies[1].numberPrefix = 'MM-';
  setup.technicians.push({ id: data.id(), name: 'L. Rossi', active: true });
  const counters = Object.fromEntries(setup.companies.map(({ id }) => [id, 1]));

  const reports = some(count, (_, index) => {
    const client = clients[below(4) === 0 ? below(Math.min(20, clients.length)) : below(clients.length)];
    const company = setup.companies[below(5) === 0 ? 1 : 0];
    const daysAgo = Math.floor((count - 1 - index) / 3) + (index % 20 === 7 ? below(40) : 0);
    const draft = data.report(
      { ...setup, companies: [company], technicians: [pick(setup.technicians)] },
      {
        number: counters[company.id]++,
        numberPrefix: company.numberPrefix,
        date: shiftDay('2027-01-31', -daysAgo),
        clientName: client.name,
        siteAddress: pick(client.sites),
        orderReference: below(4) === 0 ? `A-${100_000 + below(900_000)}` : '',
        notes: some(below(30), () => pick([part, name, ...some(6, () => () => pick(WORK))])()).join(' '),
        materials: some(below(6), () => ({
          id: data.id(),
          name: `${part()} ${pick([12, 15, 18, 22, 28, 35, 42, 54])} mm`,
          qty: 1 + below(9),
          unit: 'm',
        })),
      },
    );
    const report = index % 2 === 0 ? data.sign(draft, setup, imageLength) : draft;
    return daysAgo > 10 && below(10) > 0 ? { ...report, billedAt: report.createdAt } : report;
  });
  return { setup, reports, counters, logoPngs: [] };
}

export const backupText = async (history) =>
  (await exportBackup(await openWith(new FaultyStore(), history))).text;
