import { colorSchema } from '@/domain/schemas';

import { BODY_WIDTH, CELL_PADDING, INK_HEIGHT, INSET, PAGE, TEXT_STYLES } from './geometry';

/** The brightest that a colour may be for a contrast of 4.5 on white. */
const MAX_LUMINANCE = 1.05 / 4.5 - 0.05;

function luminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The colour, darkened as far as text in it needs. */
function readableOnPaper(hex: string): string {
  let channels = [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
  while (luminance(channels) > MAX_LUMINANCE)
    channels = channels.map((channel) => Math.floor(channel * 0.95));
  return `rgb(${channels.join()})`;
}

const textRules = Object.entries(TEXT_STYLES)
  .map(
    ([name, style]) =>
      `.${name}{font-size:${style.size}px;line-height:${style.line}px;height:${style.line}px;` +
      `font-weight:${'bold' in style ? 700 : 400}}`,
  )
  .join('\n');

/** The inline style that gives a sheet its accent. */
export function accentStyle(accentColor: string): string {
  const accent = colorSchema.parse(accentColor);
  return `--accent:${accent};--accent-text:${readableOnPaper(accent)}`;
}

const BLACK = '#1c1c1e';
const GREY = '#55555a';
const RULE = '1px solid #8a8a8e';
const HAIRLINE = '1px solid #dcdce0';
const FURTHER_PAGES = '.page+.page,article+article>.page';

// Within a page, only the foot and the watermark hold positioned text: a PDF lists such text last when it is copied.
export const STYLESHEET = `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:Helvetica,Roboto,Arial,sans-serif;color:${BLACK};text-rendering:geometricPrecision;
  font-variant-ligatures:no-common-ligatures;font-kerning:none;-webkit-text-size-adjust:100%;text-size-adjust:100%}
p{white-space:pre}
${textRules}
.page{position:relative;width:210mm;height:294mm;padding:${PAGE.top}px 0 0 ${PAGE.side}px;background:#fff;overflow:hidden}
.page>*{width:${BODY_WIDTH}px}
${FURTHER_PAGES}{break-before:page;page-break-before:always}
.title{color:var(--accent-text)}
.label,.small,.muted,.head{color:${GREY}}
.row{display:flex}
.cell{flex:none;text-align:left}
.right{text-align:right}
.inset{padding:0 ${INSET}px}
.rule{border-bottom:2px solid var(--accent)}
.bar{border-left:3px solid var(--accent);padding-left:${INSET - 3}px}
.table{padding-left:${INSET - CELL_PADDING}px}
.table>.cell{padding:0 ${CELL_PADDING}px}
.line{border-bottom:${HAIRLINE}}
.head,.subtotal.line{border-bottom:${RULE}}
.table.muted{background:#f6f6f8}
.subtotal,.summary{background:#efeff2}
.total{background:#e2e2e7}
.summary.head,.summary.total,.total.line{border-bottom:0}
.summary.head+.total{background:#efeff2}
.notice{border:1px solid ${BLACK};padding-left:${INSET - 1}px}
.stamp{border:1.5px solid ${BLACK};border-radius:3px;text-align:center}
.ticked{display:flex;flex-direction:column;padding-left:20px}
.ticked:before{content:"";position:absolute;margin:2px 0 0 -20px;width:11px;height:11px;border:1px solid ${BLACK};border-radius:2px}
.ticked:after{content:"";position:absolute;margin:3px 0 0 -16px;width:3px;height:7px;border:solid ${BLACK};
  border-width:0 2px 2px 0;transform:rotate(45deg)}
.logo{display:block}
.signing-line{border-bottom:1px solid ${BLACK}}
.pad{position:relative}
.ink{position:absolute;left:0;bottom:0;max-width:100%;max-height:${INK_HEIGHT}px}
.foot{position:absolute;bottom:${PAGE.bottom}px;border-top:${HAIRLINE}}
.watermark{position:absolute;left:0;top:480px;width:100%;text-align:center;font-size:88px;font-weight:700;
  color:#000;opacity:.09;transform:rotate(-40deg)}
@media screen{body{background:#d1d1d6}${FURTHER_PAGES}{margin-top:16px}}
@media screen and (prefers-color-scheme:dark){body{background:#2c2c2e}}
`;
