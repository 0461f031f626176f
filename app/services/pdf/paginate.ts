import dropWhile from 'lodash/dropWhile';

import { heightOf, type PageBox } from './markup';

/** A run as it stands at the top of a page: without space above it, and under its table's head. */
function atTopOfPage(run: PageBox[]): PageBox[] {
  const boxes = dropWhile(run, 'isGap');
  const head = boxes[0]?.repeatedHead;
  return head ? [head, ...boxes] : boxes;
}

/** Runs of boxes that belong on one page. One that no page could hold sheds boxes from its start until it fits. */
function unbreakableRuns(boxes: PageBox[], room: number): PageBox[][] {
  const runs: PageBox[][] = [];
  let run: PageBox[] = [];
  boxes.forEach((box, index) => {
    run.push(box);
    while (run.length > 1 && heightOf(atTopOfPage(run)) > room) runs.push(run.splice(0, 1));
    if (box.keepWithNext && index < boxes.length - 1) return;
    runs.push(run);
    run = [];
  });
  return runs;
}

/** Fills pages of height `room`; each but the first opens with `runningHead`. */
export function paginate(boxes: PageBox[], room: number, runningHead: PageBox): PageBox[][] {
  let page: PageBox[] = [];
  let used = 0;
  const pages = [page];
  for (const run of unbreakableRuns(boxes, room - runningHead.height)) {
    if (page.length > 0 && used + heightOf(run) > room) {
      page = [runningHead, ...atTopOfPage(run)];
      used = heightOf(page);
      pages.push(page);
    } else {
      page.push(...run);
      used += heightOf(run);
    }
  }
  return pages;
}
