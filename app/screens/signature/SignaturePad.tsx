import { memo, useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { Keyboard, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/AppText';
import { PALETTES, RADIUS, SPACE } from '@/constants/tokens';
import { inkedArea, PEN_WIDTH } from '@/domain/ink';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { snapshotSignature } from '@/platform/images';

import type { Drawing, PadTouch } from './drawing';
import { useLargeText } from './useLargeText';

export interface PadHandle {
  snapshot(): Promise<string>;
}

interface InkProps {
  drawing: StoreApi<Drawing>;
}

interface SignaturePadProps extends InkProps {
  /** Under the line. It takes no room, so a change never moves the pad under the pen. */
  caption: string;
  isError: boolean;
  disabled: boolean;
  ref: Ref<PadHandle>;
}

const useStyles = makeStyles((palette) => ({
  pad: {
    flex: 1,
    backgroundColor: palette.paper,
    borderRadius: RADIUS.card,
    // Not a border, which would shift the ink against the touches.
    boxShadow: `inset 0 0 0 1px ${palette.outline}`,
  },
  line: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    bottom: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.outline,
    paddingTop: SPACE.xs,
    pointerEvents: 'none',
  },
  // The paper is white in the dark theme too.
  error: { color: PALETTES.light.error },
  ink: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
}));

const MemoPath = memo(Path);
const FinishedPaths = ({ drawing }: InkProps) =>
  useStore(drawing, ({ paths }) => paths).map((path, index) => <MemoPath key={index} d={path} />);

function LivePath({ drawing }: InkProps) {
  const path = useStore(drawing, ({ livePath }) => livePath);
  return path ? <Path d={path} /> : null;
}

const eachTouch =
  (handle: (touch: PadTouch) => void) =>
  ({ changedTouches }: GestureTouchEvent) =>
    changedTouches.forEach(handle);

/** Fills the room that it is given, whatever its shape. */
export function SignaturePad({ drawing, caption, isError, disabled, ref }: SignaturePadProps) {
  const styles = useStyles();
  const { ink } = usePalette();
  const pad = useStore(drawing, (state) => state.pad);
  const paper = useStore(drawing, (state) => state.paper);
  const largeText = useLargeText();
  const svg = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    async snapshot() {
      const { bounds } = drawing.getState();
      if (!svg.current || !bounds) throw new Error('Nothing is drawn');
      return snapshotSignature(svg.current, pad, inkedArea(bounds, paper));
    },
  }));

  // Single touches, since the pan's own position jumps when a second one lands. And no minDistance:
  // with one, iOS raises the pan's least number of touches to 20 at each further touch.
  const strokes = useMemo(() => {
    const { touchDown, touchMove, touchUp, endTouches } = drawing.getState();
    return Gesture.Pan()
      .withTestId('signature-stroke')
      .runOnJS(true)
      .enabled(!disabled)
      .onBegin(Keyboard.dismiss)
      .onTouchesDown(eachTouch(touchDown))
      .onTouchesMove(eachTouch(touchMove))
      .onTouchesUp(eachTouch(touchUp))
      .onTouchesCancelled(eachTouch(touchUp))
      .onFinalize(endTouches);
  }, [drawing, disabled]);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // The drawing and its snapshot take whole points only.
    const size = { width: Math.floor(layout.width), height: Math.floor(layout.height) };
    if (size.width > 0 && size.height > 0) drawing.getState().resize(size);
  }

  return (
    <GestureDetector gesture={strokes}>
      <View
        testID="signature-pad"
        accessible
        role="img"
        aria-label={caption}
        collapsable={false}
        style={styles.pad}
        onLayout={measure}
      >
        <View style={styles.line}>
          <AppText
            testID="sign-hint"
            // This type stops growing before it covers the pad.
            variant={isError || largeText ? 'tab' : 'small'}
            tone="paperHint"
            centered
            selectable={false}
            style={isError && styles.error}
          >
            {caption}
          </AppText>
        </View>
        <View style={styles.ink}>
          <Svg ref={svg} {...pad} viewBox={`0 0 ${paper.width} ${paper.height}`}>
            <G fill="none" stroke={ink} strokeWidth={PEN_WIDTH} strokeLinecap="round" strokeLinejoin="round">
              <FinishedPaths drawing={drawing} />
              <LivePath drawing={drawing} />
            </G>
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
