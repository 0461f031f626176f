import { createContext, useContext } from 'react';
import type { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Report } from '@/domain/schemas';
import { layoutInEffect } from '@/domain/setup';
import { withSharedLabels } from '@/domain/signing';
import { getDraft, useDrafts, type Draft } from '@/stores/draft';
import { setupOf, useSession } from '@/stores/session';

/** The report that this editor's route names. */
export const ReportIdContext = createContext('');
export const useReportId = () => useContext(ReportIdContext);

/** A part of the draft, so that typing elsewhere re-renders nothing here. */
export function useDraftSelector<Part>(select: (draft: Draft) => Part) {
  const id = useReportId();
  return useDrafts(useShallow(() => select(getDraft(id))));
}

export const useReportSelector = <Part>(select: (report: Report) => Part) =>
  useDraftSelector((draft) => select(draft.report));

/** All technicians, under the names that this report prints. */
export const useTechnicians = () =>
  withSharedLabels(
    useSession(setupOf).technicians,
    useReportSelector((report) => report.sharedLabels?.technicians),
  );

export const useFieldLayout = () =>
  useSession((session) => layoutInEffect(setupOf(session).template, session.pro));

/** Scrolls the editor to a view. */
export const ScrollToContext = createContext<(view: View) => void>(() => {});
