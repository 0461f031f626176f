/** Strokes live in these fixed units, so they survive any change of the pad's size. */
export const PAD = { width: 600, height: 360, pen: 4.5 };

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

const REAL_INK_SPREAD = 40;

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

/** Whether a single stroke is more than a dot or a slip of the glove. */
export const isRealStroke = (box: Box) => Math.hypot(box.width, box.height) >= REAL_INK_SPREAD;

/** The inked part of the pad with room for the pen's width, in fractions of the pad. */
export function inkedArea(box: Box): Box {
  const x = Math.max(0, box.x - PAD.pen) / PAD.width;
  const y = Math.max(0, box.y - PAD.pen) / PAD.height;
  return {
    x,
    y,
    width: Math.min(1, (box.x + box.width + PAD.pen) / PAD.width) - x,
    height: Math.min(1, (box.y + box.height + PAD.pen) / PAD.height) - y,
  };
}
