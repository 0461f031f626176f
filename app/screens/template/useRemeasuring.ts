import { useState } from 'react';
import { Platform, type ViewStyle } from 'react-native';

/** The smallest length that browsers tell apart. */
const STEP = 1 / 60;
const STEPS = 8;

/**
 * A style for a list's rows. The list drags by their positions, and a browser reports a row's position only when
 * its size changes. So whenever `content` changes, every row changes its height invisibly.
 */
export function useRemeasuring(content: string): ViewStyle | undefined {
  const [last, setLast] = useState({ content, changes: 0 });
  if (Platform.OS !== 'web') return undefined;
  if (content !== last.content) setLast({ content, changes: last.changes + 1 });
  return { paddingBottom: (last.changes % STEPS) * STEP };
}
