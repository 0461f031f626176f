import { useContext, useEffect, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';

import { CardSection } from '@/components/Card';

import { ScrollToContext, useDraftSelector } from './editorState';

/** The last refusal to sign or print, if this row caused it. The array keeps a repeat from comparing equal. */
export const useRowIssue = (id: string) =>
  useDraftSelector(({ validationIssue }) => [validationIssue?.rowId === id ? validationIssue : undefined])[0];

/** The open row. It comes into view each time it blocks Sign or Create PDF. */
export function RowContainer({ id, children }: { id: string; children: ReactNode }) {
  const view = useRef<View>(null);
  const scrollToView = useContext(ScrollToContext);
  const issue = useRowIssue(id);
  useEffect(() => {
    if (issue && view.current) scrollToView(view.current);
  }, [issue, scrollToView]);
  return (
    <CardSection ref={view} collapsable={false}>
      {children}
    </CardSection>
  );
}
