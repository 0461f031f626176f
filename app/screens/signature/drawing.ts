import { createStore } from 'zustand';

import {
  beginPath,
  curveAround,
  endPath,
  growBox,
  isSignature,
  joinBoxes,
  onPaper,
  PAPER_WIDTH,
  paperFor,
  resumePath,
  spreadOf,
  writingIn,
  type Box,
  type Point,
  type Size,
} from '@/domain/ink';

/** A long stroke is split into paths of about this many characters, so that a pen move never gets slower. */
const PATH_LENGTH = 600;
/** How far a resting palm rolls about, in the ink's units. */
const PALM_DRIFT = 24;
const UNMEASURED: Size = { width: PAPER_WIDTH, height: PAPER_WIDTH / 2 };

export type PadTouch = Point & { id: number };

export interface Drawing {
  /** In points. */
  pad: Size;
  /** The same in the ink's units. */
  paper: Size;
  paths: string[];
  /** The path that the pen is extending. */
  livePath: string;
  /** Of the finished strokes. */
  bounds?: Box;
  writing: number;
  hasSignature: boolean;
  resize(pad: Size): void;
  touchDown(touch: PadTouch): void;
  touchMove(touch: PadTouch): void;
  touchUp(touch: PadTouch): void;
  endTouches(): void;
  /** While a stroke is under way, a tap on a button is the writer's palm. */
  isWriting(): boolean;
  clear(): void;
}

const BLANK = { paths: [], livePath: '', bounds: undefined, writing: 0, hasSignature: false };

/** One touch at a time is the pen. A later one takes over only from a touch that rests, as a palm does. */
export const createDrawing = () =>
  createStore<Drawing>((set, get) => {
    let pen: { id: number; at: Point; box: Box; pathsBefore: number } | undefined;
    const laterTouches = new Map<number, { trail: Point[]; box: Box }>();
    const isWriting = () => !!pen && spreadOf(pen.box) > PALM_DRIFT;
    const pointOf = (touch: Point) => onPaper(touch, get().pad, get().paper);

    function beginStroke(id: number, at: Point) {
      const paths = get().paths.slice(0, pen?.pathsBefore);
      pen = { id, at, box: growBox(undefined, at), pathsBefore: paths.length };
      laterTouches.clear();
      set({ paths, livePath: beginPath(at) });
    }

    function extendStroke(at: Point) {
      if (!pen) return;
      const { paths, livePath, writing } = get();
      const path = livePath + curveAround(pen.at, at);
      const ink =
        path.length < PATH_LENGTH
          ? { livePath: path }
          : { paths: [...paths, path], livePath: resumePath(pen.at, at) };
      pen = { ...pen, at, box: growBox(pen.box, at) };
      set({ ...ink, hasSignature: isSignature(writing + writingIn(pen.box)) });
    }

    function endStroke() {
      if (!pen) return;
      const { at, box } = pen;
      pen = undefined;
      laterTouches.clear();
      set(({ paths, livePath, bounds, writing }) => ({
        paths: [...paths, livePath + endPath(at)],
        livePath: '',
        bounds: joinBoxes(bounds, box),
        writing: writing + writingIn(box),
      }));
    }

    return {
      ...BLANK,
      pad: UNMEASURED,
      paper: paperFor(UNMEASURED),
      isWriting,
      endTouches: endStroke,
      resize(pad) {
        const { bounds } = get();
        set({ pad, paper: paperFor(pad, pen ? joinBoxes(bounds, pen.box) : bounds) });
      },
      touchDown(touch) {
        const at = pointOf(touch);
        if (pen) laterTouches.set(touch.id, { trail: [at], box: growBox(undefined, at) });
        else beginStroke(touch.id, at);
      },
      touchMove(touch) {
        const at = pointOf(touch);
        if (touch.id === pen?.id) return extendStroke(at);
        const later = laterTouches.get(touch.id);
        if (!later || isWriting()) return;
        later.trail.push(at);
        later.box = growBox(later.box, at);
        if (spreadOf(later.box) <= PALM_DRIFT) return;
        const [first = at, ...rest] = later.trail;
        beginStroke(touch.id, first);
        rest.forEach(extendStroke);
      },
      touchUp({ id }) {
        if (id === pen?.id) endStroke();
        else laterTouches.delete(id);
      },
      clear() {
        endStroke();
        set({ ...BLANK, paper: paperFor(get().pad) });
      },
    };
  });
