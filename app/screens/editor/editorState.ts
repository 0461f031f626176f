import { createContext } from 'react';
import type { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Report } from '@/domain/schemas';
import { reportOf, useDraft } from '@/stores/draft';

/** A part of the open report, so that typing elsewhere re-renders nothing here. */
export const useReportSelector = <Part>(pick: (report: Report) => Part) =>
  useDraft(useShallow((draft) => pick(reportOf(draft))));

/** Scrolls the editor to a view. */
export const ScrollToContext = createContext<(view: View) => void>(() => {});
