import orderBy from 'lodash/orderBy';

import type { Report } from './schemas';

type Sortable = Pick<Report, 'id' | 'date' | 'createdAt' | 'number'>;

/** Sorts as text by day, then by creation. It begins with the day and is unique, so it serves as a cursor. */
export const sortKey = ({ date, createdAt, number, id }: Sortable) =>
  `${date} ${createdAt} ${String(number).padStart(9, '0')} ${id}`;

export const newestFirst = <Item extends Sortable>(reports: Item[]) => orderBy(reports, sortKey, 'desc');
