const STANDARD_FONT_SIZE = 16;

/** A browser's font size setting does not reach sizes given in pixels. */
export const MANUAL_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_SIZE;
