import maxBy from 'lodash/maxBy';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { contentWidth } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { monthTitle } from '@/domain/labels';
import { makeStyles } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

const useStyles = makeStyles((palette) => ({
  frame: { flex: 1 },
  heading: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: palette.background },
  pinnedContent: { ...contentWidth, paddingHorizontal: SPACE.md },
}));

type ViewRef = RefObject<View | null>;

/** The month of each mounted run of cards. */
const Sections = createContext({ sections: new Map<ViewRef, string>(), remeasure() {} });

export function MonthHeading({ month }: { month?: string }) {
  const t = useTranslate();
  const styles = useStyles();
  if (!month) return null;
  return (
    <AppText role="heading" variant="tag" tone="secondary" style={styles.heading}>
      {monthTitle(month, t)}
    </AppText>
  );
}

export function MonthSection({ month, children }: { month: string; children: ReactNode }) {
  const { sections, remeasure } = useContext(Sections);
  const ref = useRef<View>(null);
  useEffect(() => {
    sections.set(ref, month);
    return () => void sections.delete(ref);
  }, [sections, month]);
  // Cards that load into the room held for them move nothing, so the list does not notice them.
  return (
    <View ref={ref} collapsable={false} onLayout={remeasure}>
      {children}
    </View>
  );
}

const boxOf = ({ current: view }: ViewRef) =>
  new Promise<{ top: number; height: number }>((resolve) => {
    if (view) view.measureInWindow((_left, top, _width, height) => resolve({ top, height }));
    else resolve({ top: 0, height: 0 });
  });

export interface PinnedMonthHandle {
  remeasure(): void;
}

/**
 * Pins the heading of the topmost `MonthSection` over a list, which calls `remeasure` when its rows move.
 * The list's own sticky headers will not do: they are whole items, and an item here may hold several months.
 */
export function PinnedMonth({ ref, children }: { ref: Ref<PinnedMonthHandle>; children: ReactNode }) {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const pinned = useRef<View>(null);
  const [sections] = useState(() => new Map<ViewRef, string>());
  const [month, setMonth] = useState<string>();

  const remeasure = useCallback(async () => {
    const [list, heading, ...boxes] = await Promise.all([
      boxOf(frame),
      boxOf(pinned),
      ...[...sections].map(async ([view, name]) => ({ name, ...(await boxOf(view)) })),
    ]);
    // A screen behind another has no size.
    if (list.height === 0) return;
    const passed = boxes.filter(({ top }) => top < list.top + heading.height - 1);
    setMonth(maxBy(passed, 'top')?.name);
  }, [sections]);
  useImperativeHandle(ref, () => ({ remeasure }));
  const context = useMemo(() => ({ sections, remeasure }), [sections, remeasure]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Sections value={context}>{children}</Sections>
      {month && (
        <View ref={pinned} aria-hidden testID="pinned-month" style={styles.pinned}>
          <View style={styles.pinnedContent}>
            <MonthHeading month={month} />
          </View>
        </View>
      )}
    </View>
  );
}
