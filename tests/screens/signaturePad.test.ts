import fc from 'fast-check';

import { inkedArea } from '@/domain/ink';
import { fitBriefs } from '@/screens/signature/briefs';
import { createDrawing } from '@/screens/signature/drawing';

const SEEDED = { seed: 15, numRuns: 200 };

/** Plays events such as ['Down', 0, 20, 50] on a pad whose points are the ink's units. */
function play(...events) {
  const drawing = createDrawing();
  for (const [kind, id, x, y] of events) drawing.getState()[`touch${kind}`]({ id, x, y });
  return drawing.getState();
}

const [DOWN, FIRST_MOVE, ...REST] = [
  ['Down', 1, 20, 50],
  ['Move', 1, 30, 55],
  ['Move', 1, 120, 80],
  ['Move', 1, 220, 40],
  ['Up', 1],
];
const PALM = [
  ['Down', 0, 500, 250],
  ['Move', 0, 508, 256],
];
const { paths: ALONE, bounds } = play(DOWN, FIRST_MOVE, ...REST);

test.each([
  ['lands in mid-stroke', [DOWN, FIRST_MOVE, ...PALM, ...REST, ['Up', 0]]],
  ['lands and lifts in mid-stroke', [DOWN, FIRST_MOVE, ...PALM, ['Up', 0], ...REST]],
  ['rests before the finger lands', [...PALM, DOWN, FIRST_MOVE, ...REST, ['Up', 0]]],
  [
    'slides along',
    [DOWN, FIRST_MOVE, REST[0], ...PALM, ['Move', 0, 400, 250], ...REST.slice(1), ['Move', 0, 300, 250]],
  ],
])('a palm that %s neither ends the stroke nor leaves ink', (_, events) => {
  expect(play(...events)).toMatchObject({ paths: ALONE, livePath: '', bounds, hasSignature: true });
});

test('dots all over the pad are no signature', () => {
  const dots = Array.from({ length: 30 }, (_, n) => [
    ['Down', 0, 15 * n + 10, 8 * n + 10],
    ['Move', 0, 15 * n + 12, 8 * n + 12],
    ['Up', 0],
  ]);
  expect(play(...dots.flat()).hasSignature).toBe(false);
});

test('however the pad changes its shape between strokes, all ink stays on it', () => {
  const length = fc.integer({ min: 100, max: 900 });
  const point = fc.record({ x: fc.integer({ min: -50, max: 950 }), y: fc.integer({ min: -50, max: 950 }) });
  const step = fc.tuple(point, point, fc.record({ width: length, height: length }));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1 }), (steps) => {
      const drawing = createDrawing();
      const { touchDown, touchMove, endTouches, resize } = drawing.getState();
      for (const [from, to, pad] of steps) {
        touchDown({ id: 0, ...from });
        touchMove({ id: 0, ...to });
        resize(pad);
        endTouches();
        const state = drawing.getState();
        const { x, y, width, height } = inkedArea(state.bounds, state.paper);
        expect(state.paper.width / state.paper.height).toBeCloseTo(pad.width / pad.height);
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(x + width, y + height)).toBeLessThan(1.000001);
      }
    }),
    SEEDED,
  );
});

test('in any room, the summary shows or counts every item', () => {
  const items = (maxLength) =>
    fc.array(
      fc.stringMatching(/^[a-z ]{0,80}$/).map((words) => `#${words}`),
      { maxLength, size: 'max' },
    );
  fc.assert(
    fc.property(
      fc.record({ tasks: items(19), notes: items(1), materials: items(30) }),
      fc.record({ height: fc.nat(400), lineLength: fc.integer({ min: 30, max: 80 }) }),
      (lists, room) => {
        const briefs = fitBriefs(lists, { ...room, lineHeight: 20, rowPadding: 13 });
        const told = briefs.reduce((sum, { text, more }) => sum + text.split('#').length - 1 + more, 0);
        expect(told).toBe(Object.values(lists).flat().length);
        for (const { text, lines } of briefs)
          expect(text.length).toBeLessThanOrEqual(lines * room.lineLength);
      },
    ),
    SEEDED,
  );
});
