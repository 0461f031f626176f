// Runs in the page: lays the screen out again with Yoga, as a phone would, and compares every box.
import { Errata, loadYoga } from 'yoga-layout/load';

import { copyStyles, measureContent, measureText } from './yogaNodes';

const TOLERANCE = 3;
const MAX_REPORTED = 4;
/** The tab that is not on show. */
const COVERED = '[aria-hidden=true]:has([role=heading])';
const BROWSER_ONLY = 'input[type=date], input[type=file], select, iframe, img';
const REPLACED = 'input, textarea, svg, canvas';

let loading;

const boxesIn = (element) =>
  [...element.children].flatMap((child) => {
    const { display } = getComputedStyle(child);
    if (display === 'none' || child.matches(`${BROWSER_ONLY}, ${COVERED}`)) return [];
    return display === 'contents' ? boxesIn(child) : [child];
  });

function buildTree(element, createNode) {
  const node = createNode();
  copyStyles(element, node);
  const isText = element.matches('[dir]') && !/flex|grid/.test(getComputedStyle(element).display);
  if (isText || element.matches(REPLACED)) {
    node.setMeasureFunc(element.matches(REPLACED) ? measureContent(element) : measureText(element));
    return { element, node, children: [] };
  }
  const children = boxesIn(element).map((child) => buildTree(child, createNode));
  children.forEach((child, index) => node.insertChild(child.node, index));
  return { element, node, children };
}

/** Within its parent, and whatever is scrolled, stuck or transformed. */
function browserBox(element, phone) {
  if (!(element instanceof HTMLElement))
    return { ...phone, width: element.clientWidth, height: element.clientHeight };
  const size = { width: element.offsetWidth, height: element.offsetHeight };
  const parent = element.offsetParent;
  if (!parent || getComputedStyle(element).position === 'sticky') return { ...phone, ...size };
  return { ...size, left: element.offsetLeft + parent.clientLeft, top: element.offsetTop + parent.clientTop };
}

function nameOf(element) {
  const id =
    element.closest('[data-testid]')?.dataset.testid ??
    element.querySelector('[data-testid]')?.dataset.testid;
  return `${id ?? 'box'} "${(element.ariaLabel ?? element.textContent).slice(0, 30)}"`;
}

/** The browser gives offsets in whole pixels, which must not add up to a fault. */
const beyondRounding = (difference) => (Math.abs(difference) < 1 ? 0 : difference);

/** Inner boxes come first, since they are the likelier cause. */
function compare({ element, node, children }, parentShift = { x: 0, y: 0 }) {
  const phone = node.getComputedLayout();
  const browser = browserBox(element, phone);
  const x = parentShift.x + beyondRounding(phone.left - browser.left);
  const y = parentShift.y + beyondRounding(phone.top - browser.top);
  const faults = children.flatMap((child) => compare(child, { x, y }));
  const size = ({ width, height }) => `${Math.round(width)} × ${Math.round(height)}`;
  if (['width', 'height'].some((side) => Math.abs(phone[side] - browser[side]) > TOLERANCE))
    faults.push({
      resized: true,
      text: `${nameOf(element)} is ${size(phone)} on a phone, not ${size(browser)}`,
    });
  else if (Math.max(Math.abs(x), Math.abs(y)) > TOLERANCE)
    faults.push({ text: `${nameOf(element)} is off by ${Math.round(x)}, ${Math.round(y)} on a phone` });
  return faults;
}

export async function findYogaFaults() {
  const Yoga = await (loading ??= loadYoga());
  const config = Yoga.Config.create();
  // As React Native sets it.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
  const faults = [...document.querySelectorAll('#root, [aria-modal]')].flatMap((root) => {
    const tree = buildTree(root, () => Yoga.Node.create(config));
    tree.node.calculateLayout(innerWidth, innerHeight);
    const found = compare(tree);
    tree.node.freeRecursive();
    return found;
  });
  config.free();
  // A box of the wrong size moves all that follow it.
  const resized = faults.filter((fault) => fault.resized);
  return (resized.length > 0 ? resized : faults).slice(0, MAX_REPORTED).map(({ text }) => text);
}
