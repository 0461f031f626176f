import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardLook } from '@/components/Card';
import { SPACE } from '@/constants/tokens';
import { useDraft } from '@/stores/draft';

import { RevealContext } from './editorState';

/** A row that comes into view when it is what blocks Sign or Create PDF. */
export function RowFrame({ id, children }: { id: string; children: ReactNode }) {
  const view = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const obstacle = useDraft((draft) => (draft.obstacle?.rowId === id ? draft.obstacle : undefined));
  useEffect(() => {
    if (obstacle && view.current) reveal(view.current);
  }, [obstacle, reveal]);
  return (
    <View ref={view} collapsable={false} style={[useCardLook().divided, { gap: SPACE.sm }]}>
      {children}
    </View>
  );
}
