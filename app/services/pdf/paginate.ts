import { heightOf, type Strip } from './markup';

/** Runs of strips that belong on one page. One that no page could hold falls apart. */
function unbreakableRuns(strips: Strip[], room: number): Strip[][] {
  const runs: Strip[][] = [];
  let start = 0;
  strips.forEach((strip, index) => {
    if (strip.keepWithNext && index < strips.length - 1) return;
    const run = strips.slice(start, index + 1);
    runs.push(...(heightOf(run) <= room ? [run] : run.map((single) => [single])));
    start = index + 1;
  });
  return runs;
}

/** Fills pages of height `room`; each but the first opens with `runningHead`. */
export function paginate(strips: Strip[], room: number, runningHead: Strip): Strip[][] {
  let page: Strip[] = [];
  let used = 0;
  const pages = [page];
  for (const run of unbreakableRuns(strips, room - runningHead.height)) {
    if (page.length > 0 && used + heightOf(run) > room) {
      const reprise = run[0]?.reprise;
      page = reprise ? [runningHead, reprise] : [runningHead];
      used = heightOf(page);
      pages.push(page);
    }
    page.push(...run);
    used += heightOf(run);
  }
  return pages;
}
