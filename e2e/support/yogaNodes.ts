// Runs in the page: turns an element of the web build into the Yoga node that a phone would make of it.
import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

const EDGES = { left: Edge.Left, top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom };
const SIZES = ['width', 'height', 'min-width', 'min-height', 'max-width', 'max-height'];

const pascalCase = (name) => name.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());

/** Points as a number, a percentage as it is, and nothing for `auto`, `none` or `normal`. */
function lengthOf(value) {
  if (value.endsWith('px')) return parseFloat(value);
  return value.endsWith('%') ? value : undefined;
}

export function copyStyles(element, node) {
  // Unlike getComputedStyle, this gives lengths as they were specified and not as they were laid out.
  const styles = element.computedStyleMap();
  const read = (name) => String(styles.get(name));
  const keyword = (values, name, fallback) => values[pascalCase(read(name))] ?? fallback;

  node.setFlexDirection(keyword(FlexDirection, 'flex-direction', FlexDirection.Column));
  node.setFlexWrap(keyword(Wrap, 'flex-wrap', Wrap.NoWrap));
  node.setJustifyContent(keyword(Justify, 'justify-content', Justify.FlexStart));
  node.setAlignItems(keyword(Align, 'align-items', Align.Stretch));
  node.setAlignSelf(keyword(Align, 'align-self', Align.Auto));
  node.setAlignContent(keyword(Align, 'align-content', Align.FlexStart));
  node.setFlexGrow(Number(read('flex-grow')));
  node.setFlexShrink(Number(read('flex-shrink')));
  // `flex: 1` has a basis of 0% in CSS and of 0 points in Yoga.
  node.setFlexBasis(read('flex-basis') === '0%' ? 0 : (lengthOf(read('flex-basis')) ?? 'auto'));
  node.setGap(Gutter.Row, lengthOf(read('row-gap')));
  node.setGap(Gutter.Column, lengthOf(read('column-gap')));
  for (const name of SIZES) {
    const length = lengthOf(read(name));
    // react-native-web gives every view a minimum of 0, to undo a rule that only CSS has.
    if (length !== undefined && !(length === 0 && name.startsWith('min')))
      node[`set${pascalCase(name)}`](length);
  }
  const [across, down = 1] = read('aspect-ratio').split('/').map(Number);
  if (across) node.setAspectRatio(across / down);
  if (/auto|scroll/.test(read('overflow-x') + read('overflow-y'))) node.setOverflow(Overflow.Scroll);

  const position = read('position');
  if (/absolute|fixed/.test(position)) node.setPositionType(PositionType.Absolute);
  for (const [side, edge] of Object.entries(EDGES)) {
    node.setMargin(edge, lengthOf(read(`margin-${side}`)) ?? 'auto');
    node.setPadding(edge, lengthOf(read(`padding-${side}`)));
    node.setBorder(
      edge,
      read(`border-${side}-style`) === 'none' ? 0 : lengthOf(read(`border-${side}-width`)),
    );
    if (position !== 'sticky') node.setPosition(edge, lengthOf(read(side)));
  }
}

const BARE =
  'position:static;display:block;margin:0;padding:0;border:0;min-width:0;min-height:0;height:auto;transform:none';
const textSizes = new Map();

function textSize(element, maxWidth) {
  const key = `${maxWidth} ${element.outerHTML}`;
  if (!textSizes.has(key)) {
    const bench = document.body.appendChild(document.createElement('div'));
    bench.style.cssText = 'position:fixed;visibility:hidden;contain:strict';
    const copy = bench.appendChild(element.cloneNode(true));
    copy.style.cssText += `;${BARE};width:max-content;max-width:${maxWidth}`;
    if (element.style.webkitLineClamp) copy.style.display = '-webkit-box';
    const { width, height } = copy.getBoundingClientRect();
    bench.remove();
    textSizes.set(key, { width, height });
  }
  return textSizes.get(key);
}

/** Yoga's floats are less exact than the browser's, and text must not wrap over that. */
const ROUNDING = 0.05;

export const measureText = (element) => (width, widthMode) => {
  const unwrapped = textSize(element, 'none');
  if (widthMode === MeasureMode.Undefined || unwrapped.width <= width + ROUNDING) return unwrapped;
  return { width, height: textSize(element, `${width + ROUNDING}px`).height };
};

/** What is in a field or a picture is as large as in the browser. */
export const measureContent = (element) => () => {
  const style = getComputedStyle(element);
  const points = (name) => parseFloat(style.getPropertyValue(name));
  const edge = (side) => points(`padding-${side}`) + points(`border-${side}-width`);
  return {
    width: points('width') - edge('left') - edge('right'),
    height: points('height') - edge('top') - edge('bottom'),
  };
};
