// In CSS pixels. A page is 210 × 294 mm: a little short of A4, so that no engine spills onto a blank one.

export const PAGE = { width: 794, height: 1111, side: 52, top: 46, bottom: 34 };
export const BODY_WIDTH = 688;
export const CELL_PADDING = 5;
export const LOGO = { width: 260, height: 76 };
export const SIGNATURE = { width: 330, height: 84 };

/** Every style of text on a page. Its name is its CSS class. */
export const TEXT_STYLES = {
  title: { size: 24, line: 32, bold: true },
  company: { size: 17, line: 24, bold: true },
  heading: { size: 14, line: 20, bold: true },
  body: { size: 12, line: 17 },
  strong: { size: 12, line: 17, bold: true },
  label: { size: 10, line: 15, bold: true },
  small: { size: 10, line: 14 },
};
export type TextStyle = keyof typeof TEXT_STYLES;
