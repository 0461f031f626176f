import { otherMonthCount } from '@/domain/limits';
import type { MonthChoice } from '@/domain/month';
import { shareWorkbook } from '@/platform/workbookFile';
import { monthWorkbook } from '@/services/excel/monthWorkbook';

import { ensureDraftsSaved } from './draft';
import { loadMonth } from './month';
import { runAction } from './runAction';
import { currentSetup, refreshToday } from './session';
import { withinLimit } from './upgrade';

export const shareMonthWorkbook = (choice: MonthChoice) =>
  withinLimit('otherMonths', otherMonthCount(choice.month, refreshToday()), () =>
    runAction(async () => {
      await ensureDraftsSaved();
      const { fileName, bytes } = await monthWorkbook(await loadMonth(choice), currentSetup());
      await shareWorkbook(fileName, bytes);
    }, 'failure.share'),
  );
