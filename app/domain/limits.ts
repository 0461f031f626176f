import { monthOf } from './calendar';

/** How many of each thing the free tier allows. Pro has no limits. The order is that of the Upgrade screen. */
const FREE_LIMITS = {
  cleanPdfs: 0,
  materials: 1,
  history: 10,
  otherMonths: 0,
  tasks: 6,
  technicians: 1,
  companies: 1,
  smartShare: 0,
  ownLayout: 0,
} as const;

export type Limit = keyof typeof FREE_LIMITS;
export const LIMITS = Object.keys(FREE_LIMITS) as Limit[];

export const limitFor = (limit: Limit, pro: boolean): number => (pro ? Infinity : FREE_LIMITS[limit]);

/** Whether the tier allows having `count` of the thing. */
export const isAllowed = (limit: Limit, pro: boolean, count = 1) => count <= limitFor(limit, pro);

/** What opening `month` counts towards `otherMonths`. */
export const otherMonthCount = (month: string, today: string) => (month === monthOf(today) ? 0 : 1);
