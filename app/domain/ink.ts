import clamp from 'lodash/clamp';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

/** Ink has units of its own, so that it survives any change of the pad's size. An empty pad is this many wide. */
export const PAPER_WIDTH = 600;
export const PEN_WIDTH = 4.5;

const DOT_SPREAD = 6;
const SIGNATURE_SPREAD = 40;

const place = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const midway = (a: Point, b: Point) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const beginPath = (point: Point) => `M${place(point)}l0.1 0`;

/** Curves run between midpoints with the touched point as control, so they join without corners. */
export const curveAround = (point: Point, next: Point) => `Q${place(point)} ${place(midway(point, next))}`;
export const resumePath = (point: Point, next: Point) => `M${place(midway(point, next))}`;
export const endPath = (point: Point) => `L${place(point)}`;

export function growBox(box: Box | undefined, point: Point): Box {
  const { x, y, width, height } = box ?? { ...point, width: 0, height: 0 };
  const left = Math.min(x, point.x);
  const top = Math.min(y, point.y);
  return {
    x: left,
    y: top,
    width: Math.max(x + width, point.x) - left,
    height: Math.max(y + height, point.y) - top,
  };
}

const farCorner = ({ x, y, width, height }: Box): Point => ({ x: x + width, y: y + height });

export const joinBoxes = (box: Box | undefined, other: Box) => growBox(growBox(box, other), farCorner(other));

export const spreadOf = ({ width, height }: Size) => Math.hypot(width, height);

/** What a stroke adds to a signature. Small letters add up, and dots never do. */
export const writingIn = (stroke: Size) => (spreadOf(stroke) < DOT_SPREAD ? 0 : spreadOf(stroke));

/** Whether that much writing is more than a slip of the glove. */
export const isSignature = (writing: number) => writing >= SIGNATURE_SPREAD;

/** What a pad shows, in the ink's units: exactly its shape, and zoomed out if the ink needs it. */
export function paperFor(pad: Size, ink?: Box): Size {
  const shape = pad.width / pad.height;
  const { x, y } = ink ? farCorner(ink) : { x: 0, y: 0 };
  const width = Math.max(PAPER_WIDTH, x + PEN_WIDTH, (y + PEN_WIDTH) * shape);
  return { width, height: width / shape };
}

/** A touch in the ink's units, kept far enough from the edges for the whole pen to show. */
export function onPaper(touch: Point, pad: Size, paper: Size): Point {
  const scale = paper.width / pad.width;
  return {
    x: clamp(touch.x * scale, PEN_WIDTH, paper.width - PEN_WIDTH),
    y: clamp(touch.y * scale, PEN_WIDTH, paper.height - PEN_WIDTH),
  };
}

/** The inked part of the paper with room for the pen's width, in fractions of the paper. */
export const inkedArea = (ink: Box, paper: Size): Box => ({
  x: (ink.x - PEN_WIDTH) / paper.width,
  y: (ink.y - PEN_WIDTH) / paper.height,
  width: (ink.width + 2 * PEN_WIDTH) / paper.width,
  height: (ink.height + 2 * PEN_WIDTH) / paper.height,
});
