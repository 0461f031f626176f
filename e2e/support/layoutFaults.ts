/** Runs in the page. Lists the text on show that is cut off, broken inside a word or under other text. */
export function findLayoutFaults() {
  const SLACK = 1.5;
  const faults = [];
  const root = [...document.querySelectorAll('[aria-modal]')].pop() ?? document.body;
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`]);
  const isOnShow = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], option');
  const boxesOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  /** Up to the nearest scrolling box on each axis, every box around the text holds it. */
  function sticksOut(box, element) {
    return [
      ['X', 'left', 'right', SLACK],
      ['Y', 'top', 'bottom', box.height / 4],
    ].some(([axis, start, end, slack]) => {
      for (const frame of ancestors(element)) {
        if (scrolls(frame, axis)) return false;
        const edges = frame.getBoundingClientRect();
        const hasSize = edges.width > 0 && edges.height > 0;
        if (hasSize && (box[start] < edges[start] - slack || box[end] > edges[end] + slack)) return true;
      }
      return false;
    });
  }

  const placed = [];
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const element = node.parentElement;
    if (!isOnShow(element) || element.matches('textarea')) continue;
    // Bars and toasts float over what scrolls, so only text of one layer can collide.
    const layer = ancestors(element).find(
      (frame) => scrolls(frame, 'Y') || /absolute|sticky/.test(getComputedStyle(frame).position),
    );
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d][\p{L}\d:.%]*/gu)) {
      const [box, ...rest] = boxesOf(node, index, index + word.length);
      if (rest.some(({ top }) => top > box.top + SLACK)) faults.push(`broken: ${word}`);
      if (sticksOut(box, element)) faults.push(`cut off: ${word}`);
      const under = placed.find(
        (other) =>
          other.layer === layer &&
          other.node !== node &&
          Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left) > SLACK &&
          Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top) > box.height / 4,
      );
      if (under) faults.push(`overlap: ${word}, ${under.word}`);
      placed.push({ node, word, box, layer });
    }
  }

  for (const field of root.querySelectorAll('textarea, [data-testid^=time-], [data-testid^=material-]')) {
    const hides =
      field.scrollWidth > field.clientWidth + SLACK || field.scrollHeight > field.clientHeight + SLACK;
    if (field.value && isOnShow(field) && hides) faults.push(`cut off in its field: ${field.value}`);
  }
  for (const frame of root.querySelectorAll('div')) {
    const isSlit = frame.scrollHeight > frame.clientHeight && frame.clientHeight < innerHeight / 4;
    if (isSlit && scrolls(frame, 'Y') && isOnShow(frame)) faults.push(`only ${frame.clientHeight} px scroll`);
  }
  return faults;
}
