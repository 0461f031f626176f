// In CSS pixels. A page is 210 × 294 mm: a little short of A4, so that no engine spills onto a blank one.

export const PAGE = { width: 794, height: 1111, side: 53, top: 44, bottom: 30 };
export const BODY_WIDTH = PAGE.width - 2 * PAGE.side;
/** Between things that stand side by side. */
export const GUTTER = 28;
export const CELL_PADDING = 5;
/** From the edge of a band, a rule or a heading's bar to its text. */
export const INSET = 10;
/** 70 × 23 mm. */
export const LOGO = { width: 264, height: 88 };
export const COMPACT_LOGO = { width: 180, height: 78 };
export const INK_HEIGHT = 72;
/** Anything taller is laid out in parts, so that it can run over pages. */
export const TALLEST_BOX = 260;

export interface Font {
  size: number;
  line: number;
  bold?: boolean;
}

/** Every style of text on a page. Its name is its CSS class. */
export const TEXT_STYLES = {
  title: { size: 24, line: 30, bold: true },
  name: { size: 16, line: 21, bold: true },
  heading: { size: 13, line: 16, bold: true },
  figure: { size: 14, line: 18, bold: true },
  body: { size: 12, line: 17 },
  strong: { size: 12, line: 17, bold: true },
  label: { size: 10, line: 13, bold: true },
  small: { size: 10, line: 14 },
  dense11: { size: 11, line: 14 },
  dense11Bold: { size: 11, line: 14, bold: true },
  dense10: { size: 10, line: 13 },
  dense10Bold: { size: 10, line: 13, bold: true },
  dense9: { size: 9, line: 11 },
  dense9Bold: { size: 9, line: 11, bold: true },
} satisfies Record<string, Font>;
export type TextStyle = keyof typeof TEXT_STYLES;

export interface RowType {
  regular: TextStyle;
  bold: TextStyle;
  /** Above and below the text. */
  padding: number;
}

export interface Spacing {
  blockGap: number;
  row: RowType;
  denseRow: RowType;
}

export const SPACINGS = {
  roomy: {
    blockGap: 22,
    row: { regular: 'body', bold: 'strong', padding: 5 },
    denseRow: { regular: 'dense11', bold: 'dense11Bold', padding: 2 },
  },
  regular: {
    blockGap: 16,
    row: { regular: 'body', bold: 'strong', padding: 3 },
    denseRow: { regular: 'dense10', bold: 'dense10Bold', padding: 2 },
  },
  snug: {
    blockGap: 14,
    row: { regular: 'body', bold: 'strong', padding: 1 },
    denseRow: { regular: 'dense10', bold: 'dense10Bold', padding: 1 },
  },
  tight: {
    blockGap: 10,
    row: { regular: 'dense11', bold: 'dense11Bold', padding: 2 },
    denseRow: { regular: 'dense9', bold: 'dense9Bold', padding: 1 },
  },
} satisfies Record<string, Spacing>;

/** Where a block is laid out. */
export interface Frame {
  width: number;
  spacing: Spacing;
  compact?: boolean;
}
