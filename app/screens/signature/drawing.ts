import clamp from 'lodash/clamp';
import { createStore } from 'zustand';

import {
  beginPath,
  curveAround,
  endPath,
  growBox,
  isRealStroke,
  PAD,
  resumePath,
  type Box,
  type Point,
} from '@/domain/ink';

/** A long stroke dries in pieces of about this many characters, so a pen move never gets dearer. */
const WET_LENGTH = 600;

export interface Drawing {
  dried: string[];
  wet: string;
  bounds?: Box;
  hasRealInk: boolean;
  begin(point: Point): void;
  extend(point: Point): void;
  lift(): void;
  clear(): void;
}

const BLANK = { dried: [], wet: '', bounds: undefined, hasRealInk: false };
const onPad = ({ x, y }: Point) => ({ x: clamp(x, 0, PAD.width), y: clamp(y, 0, PAD.height) });

export const createDrawing = () =>
  createStore<Drawing>((set) => {
    let pen: { at: Point; box: Box } | undefined;
    return {
      ...BLANK,
      begin(touch) {
        const at = onPad(touch);
        pen = { at, box: growBox(undefined, at) };
        set(({ bounds }) => ({ wet: beginPath(at), bounds: growBox(bounds, at) }));
      },
      extend(touch) {
        if (!pen) return;
        const from = pen.at;
        const at = onPad(touch);
        const box = growBox(pen.box, at);
        pen = { at, box };
        set(({ wet, dried, bounds, hasRealInk }) => {
          const path = wet + curveAround(from, at);
          const ink =
            path.length < WET_LENGTH ? { wet: path } : { dried: [...dried, path], wet: resumePath(from, at) };
          return { ...ink, bounds: growBox(bounds, at), hasRealInk: hasRealInk || isRealStroke(box) };
        });
      },
      lift() {
        const at = pen?.at;
        pen = undefined;
        if (at) set(({ wet, dried }) => ({ dried: [...dried, wet + endPath(at)], wet: '' }));
      },
      clear() {
        pen = undefined;
        set(BLANK);
      },
    };
  });
