import { memo, useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { AppText } from '@/components/AppText';
import { RADIUS, SPACE } from '@/constants/tokens';
import { inkedArea, PAD } from '@/domain/ink';
import { makeStyles, usePalette } from '@/hooks/usePalette';
import { snapshotSignature } from '@/platform/images';

import type { Drawing } from './drawing';

export interface PadHandle {
  snapshot(): Promise<string>;
}
type Inked = { drawing: StoreApi<Drawing> };

const useStyles = makeStyles((palette) => ({
  pad: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: PAD.width / PAD.height,
    backgroundColor: palette.paper,
    borderRadius: RADIUS.card,
    boxShadow: `0 0 0 2px ${palette.outline}`,
  },
  guide: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.outline,
    color: palette.paperHint,
    paddingTop: SPACE.xs,
  },
}));

const DriedPath = memo(Path);
const DriedInk = ({ drawing }: Inked) =>
  useStore(drawing, (ink) => ink.dried).map((path, index) => <DriedPath key={index} d={path} />);
function WetInk({ drawing }: Inked) {
  const path = useStore(drawing, (ink) => ink.wet);
  return path ? <Path d={path} /> : null;
}

export function SignaturePad({
  drawing,
  label,
  maxHeight,
  ref,
}: Inked & { label: string; maxHeight: number; ref: Ref<PadHandle> }) {
  const styles = useStyles();
  const { ink } = usePalette();
  const written = useStore(drawing, ({ hasRealInk }) => hasRealInk);
  const svg = useRef<Svg>(null);
  const [width, setWidth] = useState(PAD.width);
  useImperativeHandle(ref, () => ({
    async snapshot() {
      const { bounds } = drawing.getState();
      if (!svg.current || !bounds) throw new Error('Nothing is drawn');
      return snapshotSignature(svg.current, inkedArea(bounds));
    },
  }));
  const stroke = useMemo(() => {
    const { begin, extend, lift } = drawing.getState();
    const scale = PAD.width / width;
    return Gesture.Pan()
      .withTestId('signature-stroke')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => begin({ x: x * scale, y: y * scale }))
      .onUpdate(({ x, y }) => extend({ x: x * scale, y: y * scale }))
      .onFinalize(lift);
  }, [drawing, width]);
  return (
    <GestureDetector gesture={stroke}>
      <View
        testID="signature-pad"
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.pad, { maxWidth: (maxHeight * PAD.width) / PAD.height }]}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <AppText
          variant="small"
          centered
          selectable={false}
          style={[styles.guide, written && { color: 'transparent' }]}
        >
          {label}
        </AppText>
        <Svg
          ref={svg}
          width="100%"
          height="100%"
          viewBox={`0 0 ${PAD.width} ${PAD.height}`}
          style={{ position: 'absolute' }}
        >
          <G fill="none" stroke={ink} strokeWidth={PAD.pen} strokeLinecap="round" strokeLinejoin="round">
            <DriedInk drawing={drawing} />
            <WetInk drawing={drawing} />
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
}
