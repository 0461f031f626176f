import { formatDuration, formatRate } from '@/domain/formats';
import { useTranslate } from '@/hooks/useTranslate';
import type { MessageKey, Translate } from '@/locales';
import type { Column, TableBlock } from '@/services/pdf/document';

import { ListRow } from './ListRow';

const joined = (parts: (string | false | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

/** A printed row in the words of the editor's closed rows, where a break of 0 and the normal rate go unsaid. */
function rowTexts({ columns, summary }: TableBlock, cells: string[], t: Translate) {
  const having = (role: Column['role']) => cells.filter((_, at) => columns[at]?.role === role);
  const under = (label: MessageKey) => cells[columns.findIndex((column) => column.label === t(label))];
  const title = joined(having('title'), ' ');
  const figure = joined(having('figure'), ' ');
  if (summary) {
    const [raw, weighted] = having('detail');
    const detail = joined(
      [`${raw} h ${t('field.rawShort')}`, weighted !== raw && `${weighted} h ${t('field.weightedShort')}`],
      '\n',
    );
    return { title, figure, detail };
  }
  const rate = under('field.rate');
  if (!rate) return { title, figure, detail: joined(having('detail')) };
  const pause = under('field.break');
  return {
    title: `${under('field.start')} – ${under('field.end')}`,
    figure,
    detail: joined([
      title,
      under('field.function'),
      pause !== formatDuration(0) && `${t('field.break')}\u00a0${pause}`,
    ]),
    tag: rate !== formatRate(100) && { label: rate },
  };
}

/** A table of the PDF as rows of a `flush` card. It must be in the language on show. */
export function TableRows({ table }: { table: TableBlock }) {
  const t = useTranslate();
  const { rows, total, heading } = table;
  return [...rows, ...(total ? [total] : [])].map((cells, index) => (
    <ListRow
      key={index}
      divided={index > 0 || heading !== undefined}
      strong={cells === total}
      {...rowTexts(table, cells, t)}
    />
  ));
}
