import { shiftDay } from '@/domain/calendar';
import { formatDay } from '@/domain/formats';
import { dayTitle } from '@/domain/labels';
import { useSession } from '@/stores/session';

import { useTranslate } from './useTranslate';

/** The date, after "Today", "Yesterday" or its weekday. */
export function useDayCaption(day: string): string {
  const t = useTranslate();
  const today = useSession((session) => session.today);
  if (day === today) return `${t('calendar.today')}, ${formatDay(day)}`;
  return day === shiftDay(today, -1) ? `${t('calendar.yesterday')}, ${formatDay(day)}` : dayTitle(day, t);
}
