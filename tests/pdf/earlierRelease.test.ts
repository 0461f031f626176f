import { migrateReport, migrateSetup } from '@/services/formats/migrations';
import { renderHtml } from '@/services/pdf/renderHtml';

import backup from '../fixtures/backup-v1-signed.json';
import { linesOf } from './pages';
import printedThen from './printed-by-1.1.0.json';
import { documentOf } from './samples';

test.each(Object.entries(printedThen))(
  'a report signed with 1.1.0 still says all that it said then (%#)',
  (id, linesThen) => {
    const stored = backup.reports.find((report) => report.id === id);
    const setup = migrateSetup(backup, 1);
    const html = renderHtml(documentOf(migrateReport(stored, 1, setup), setup), { watermark: false });
    const text = ` ${linesOf(html).join(' ')} `;
    expect(linesThen.filter((line) => !text.includes(` ${line} `))).toEqual([]);
    expect(html).toContain(stored.signaturePng);
  },
);
