import { randomUUID } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { summariseMonth } from '@/domain/month';
import { blankReport } from '@/domain/report';
import { initialSetup } from '@/domain/setup';
import { contextOf, withSignature } from '@/domain/signing';
import { monthDocument } from '@/services/pdf/monthDocument';
import { reportDocument } from '@/services/pdf/reportDocument';

import { pngChunk } from '../support/generate';

const NOW = new Date('2027-01-26T15:30:00Z');

export function drawPng(width, height, isInk) {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 0, 0, 0, 0]);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  const rows = Array.from({ length: height }, (_, y) =>
    Buffer.from([0, ...Array.from({ length: width }, (_, x) => (isInk(x, y) ? 30 : 255))]),
  );
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    pngChunk('IHDR', header),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    pngChunk('IEND', Buffer.alloc(0)),
  ]).toString('base64');
}

export const INK = drawPng(600, 200, (x, y) => Math.abs(100 + Math.sin(x / 22) * (90 - x / 8) - y) < 7);
export const LOGO = drawPng(200, 200, (x, y) => Math.abs(Math.hypot(x - 100, y - 100) - 75) < 22);
export const pngOfSize = (width, height) => drawPng(width, height, (x, y) => (x + y) % 40 < 20);

export function sampleSetup(language = 'en') {
  const answers = {
    language,
    companyName: 'Muster Sanitär',
    address: 'Werkstrasse 12\n8004 Zürich',
    ownName: 'Luca Meier',
  };
  const setup = initialSetup(answers, randomUUID, NOW);
  setup.companies[0].uid = 'CHE-123.456.788';
  setup.template.footerText = 'muster-sanitaer.example · 044 000 00 00';
  return setup;
}

export const materials = (count, name = 'Copper pipe') =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    name: `${name} ${index + 1}`,
    qty: 1.5,
    unit: 'm',
  }));

export const allTicked = (setup) => setup.slots.map(({ id }) => ({ slotId: id, checked: true }));

/** 4.5 hours at 150% and one material line. */
export function draft(setup, changes = {}) {
  const technicianId = setup.technicians[0].id;
  const origin = { id: randomUUID(), companyId: setup.companies[0].id, technicianIds: [technicianId] };
  return {
    ...blankReport({ ...origin, type: 'site', date: '2027-01-26' }, NOW),
    number: 42,
    clientName: 'Favre',
    siteAddress: 'Rue du Lac 4\n1003 Lausanne',
    timeEntries: [{ id: randomUUID(), technicianId, start: '07:00', end: '12:00', breakMin: 30, rate: 150 }],
    materials: materials(1),
    ...changes,
  };
}

export function signed(setup, changes = {}, signerName = 'R. Keller') {
  const report = draft(setup, changes);
  return withSignature(report, { signerName, signaturePng: INK }, contextOf(report, setup, true), NOW);
}

export const documentOf = (report, setup, logo = undefined) =>
  reportDocument(report, contextOf(report, setup, true), setup.settings.language, logo);

/** Reports 1 to `count`, spread over one month. */
export const monthOfReports = (setup, count, month = '2026-12') =>
  Array.from({ length: count }, (_, index) =>
    draft(setup, {
      number: index + 1,
      date: `${month}-${String((index % 28) + 1).padStart(2, '0')}`,
      clientName: `Client ${index + 1}`,
      createdAt: new Date(Date.UTC(2026, 10, 1, index)).toISOString(),
    }),
  );

export function monthDocumentOf(reports, setup, month = '2026-12') {
  const sheet = summariseMonth({ month }, { reports, isVisible: () => true, unreadable: 0 });
  return monthDocument(sheet, setup, new Map());
}
