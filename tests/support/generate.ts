import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';

import { shiftDay } from '@/domain/calendar';
import { blankReport } from '@/domain/report';
import { initialSetup } from '@/domain/setup';
import { contextOf, withSignature } from '@/domain/signing';
import { restoreBackup } from '@/services/backup/restore';
import { writeBackup } from '@/services/backup/writeBackup';
import { Repository } from '@/services/storage/repository';
import { signedVersions } from '@/services/storage/signatures';

const NOW = new Date('2027-01-31T12:00:00Z');
const REPORTS_PER_DAY = 3;
const CLIENTS = ['Kovačević & Şahin', 'Петровић', "D'Angelo", 'Meier <Bau> & Co', 'Müller 🔧', 'Beispiel AG'];
const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export function pngChunk(type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Repeatable test data. */
export function generator(seed) {
  let state = seed;
  let made = 0;
  const below = (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
  const pick = (items) => items[below(items.length)];
  const id = () =>
    `${seed.toString(16).padStart(8, '0')}-0000-4000-8000-${(++made).toString(16).padStart(12, '0')}`;

  /** A one-pixel PNG, made unique and filled up to about `length` characters by a comment. */
  function png(length = 0) {
    const pixel = Buffer.from(PIXEL, 'base64');
    const comment = pngChunk('tEXt', Buffer.from(`Comment\0${id()}`.padEnd(length * 0.75, '.')));
    return Buffer.concat([pixel.subarray(0, -12), comment, pixel.subarray(-12)]).toString('base64');
  }

  function setup() {
    const first = initialSetup(
      { language: 'de', companyName: 'Muster Sanitär', address: 'Zürich', ownName: 'M. Muster' },
      id,
      NOW,
    );
    return {
      ...first,
      companies: [...first.companies, { ...first.companies[0], id: id(), name: 'Zweite GmbH' }],
    };
  }

  function report({ companies, technicians, slots }, fields = {}) {
    const technicianId = technicians[0].id;
    const origin = {
      id: id(),
      companyId: companies[0].id,
      type: 'site' as const,
      date: '2027-01-31',
      technicianIds: [technicianId],
    };
    return {
      ...blankReport(origin, new Date(NOW.getTime() + made * 1000)),
      clientName: pick(CLIENTS),
      siteAddress: `Beispielweg ${below(40)}`,
      notes: 'Leitung ersetzt.\n"Dichtheit" geprüft.',
      timeEntries: [
        ['07:00', '12:00'],
        ['13:00', '17:15'],
      ].map(([start, end]) => ({
        id: id(),
        technicianId,
        start,
        end,
        breakMin: below(31),
        rate: pick([100, 150, 200]),
      })),
      materials: [1, 2, 3].map((qty) => ({ id: id(), name: `Rohr ${below(50)} mm`, qty, unit: 'm' })),
      checks: [{ slotId: pick(slots).id, checked: true }],
      ...fields,
    };
  }

  const sign = (draft, ownSetup, imageLength = 0) =>
    withSignature(
      draft,
      { signerName: 'A. Keller', signaturePng: png(imageLength) },
      contextOf(draft, ownSetup, true),
      NOW,
    );

  /** Reports up to 31.01.2027, three a day, and a logo. */
  function history(count, { signEvery = 2, imageLength = 0 } = {}) {
    const own = setup();
    const logo = png();
    own.companies[0].logoUri = nameOfLogo(logo);
    const reports = Array.from({ length: count }, (_, index) => {
      const date = shiftDay('2027-01-31', -Math.floor((count - 1 - index) / REPORTS_PER_DAY));
      const draft = report(own, { date, number: index + 1 });
      return index % signEvery === 0 ? sign(draft, own, imageLength) : draft;
    });
    const counters = { [own.companies[0].id]: count + 1, [own.companies[1].id]: 1 };
    return { setup: own, reports, counters, logoPngs: [logo] };
  }

  return { below, pick, id, png, setup, report, sign, history };
}

export const nameOfLogo = (png) => `${createHash('sha256').update(png).digest('hex').slice(0, 16)}.png`;

/** Fills the store without a backup file. */
export const replaceWith = (repository, contents) =>
  repository.replace(async (staging) => {
    await staging.addImages(
      contents.reports.flatMap((report) =>
        signedVersions(report).map(({ revision, signaturePng }) => ({
          id: report.id,
          revision,
          png: signaturePng,
        })),
      ),
    );
    await staging.fill(contents);
    return true;
  });

export async function openWith(store, contents) {
  const repository = await Repository.open(store);
  await replaceWith(repository, contents);
  return repository;
}

/** Every readable report with its image. */
export async function allReports({ reports }) {
  const listed = await reports.lastCreated(Infinity);
  return Promise.all(listed.reverse().map((report) => reports.withImages(report)));
}

export function fileOf(content, pieceSize = 256 * 1024) {
  const bytes = Buffer.isBuffer(content) ? content : Buffer.from(content);
  return {
    size: bytes.length,
    async *pieces() {
      for (let start = 0; start < bytes.length; start += pieceSize) {
        yield new Uint8Array(bytes.subarray(start, start + pieceSize));
      }
    },
  };
}

function logosInMemory(pngs) {
  return {
    nameOf: async (png) => nameOfLogo(png),
    load: async (name) => pngs.find((png) => nameOfLogo(png) === name),
    save: async (png) => pngs.push(png),
    remove: async () => {},
  };
}

export async function exportBackup(repository, logoPngs = []) {
  const parts = [];
  const written = await writeBackup(repository, {
    append: async (text) => void parts.push(text),
    logos: logosInMemory(logoPngs),
  });
  return { text: parts.join(''), ...written };
}

export async function importBackup(repository, file) {
  const logoPngs = [];
  await restoreBackup(repository, file, { logos: logosInMemory(logoPngs), confirm: async () => true });
  return { logoPngs };
}
