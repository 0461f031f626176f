import { monthOf } from '@/domain/calendar';
import type { MonthChoice } from '@/domain/month';
import { shareWorkbook } from '@/platform/workbookFile';
import { monthWorkbook } from '@/services/excel/monthWorkbook';

import { ensureDraftsSaved } from './draft';
import { loadMonth } from './month';
import { runAction } from './runAction';
import { currentSetup, refreshToday } from './session';
import { withinLimit } from './upgrade';

export const shareMonthWorkbook = (choice: MonthChoice) =>
  withinLimit('otherMonths', choice.month === monthOf(refreshToday()) ? 0 : 1, () =>
    runAction(async () => {
      await ensureDraftsSaved();
      const { fileName, bytes } = await monthWorkbook(await loadMonth(choice), currentSetup());
      await shareWorkbook(fileName, bytes);
    }, 'failure.share'),
  );
