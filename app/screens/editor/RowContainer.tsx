import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardStyles } from '@/components/Card';
import { SPACE } from '@/constants/tokens';

import { ScrollToContext, useDraftSelector } from './editorState';

/** A row that comes into view when it is what blocks Sign or Create PDF. */
export function RowContainer({ id, children }: { id: string; children: ReactNode }) {
  const view = useRef<View>(null);
  const scrollToView = useContext(ScrollToContext);
  const validationIssue = useDraftSelector((draft) =>
    draft.validationIssue?.rowId === id ? draft.validationIssue : undefined,
  );
  useEffect(() => {
    if (validationIssue && view.current) scrollToView(view.current);
  }, [validationIssue, scrollToView]);
  return (
    <View ref={view} collapsable={false} style={[useCardStyles().divided, { gap: SPACE.sm }]}>
      {children}
    </View>
  );
}
