import { colorSchema } from '@/domain/schemas';

import { BODY_WIDTH, CELL_PADDING, LOGO, PAGE, SIGNATURE, TEXT_STYLES } from './geometry';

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

export function stylesheet(accentColor: string): string {
  const accent = colorSchema.parse(accentColor);
  return `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:Helvetica,Roboto,Arial,sans-serif;color:#1c1c1e;text-rendering:geometricPrecision;
  font-variant-ligatures:none;font-kerning:none;-webkit-text-size-adjust:100%;text-size-adjust:100%}
p{white-space:pre}
${textRules}
.page{position:relative;width:210mm;height:294mm;padding:${PAGE.top}px ${PAGE.side}px 0;background:#fff;overflow:hidden}
.page+.page{break-before:page;page-break-before:always}
.title{color:${readableOnPaper(accent)}}
.label,.small{color:#55555a}
.row{display:flex}
.cell{flex:none}
.right{text-align:right}
.table>.cell{padding:0 ${CELL_PADDING}px}
.rule{border-bottom:2px solid ${accent}}
.bar{border-left:4px solid ${accent};padding-left:8px}
.head{border-bottom:1px solid #8a8a8e}
.line{border-bottom:1px solid #dcdce0}
.band{background:#ececf0}
.notice{border:1px solid #1c1c1e;padding-left:11px}
.ticked{padding-left:22px}
.ticked:before{content:"";position:absolute;margin:1px 0 0 -22px;width:12px;height:12px;border:1px solid #1c1c1e}
.ticked>p:first-child:before{content:"";position:absolute;margin:3px 0 0 -18px;width:4px;height:7px;border:solid #1c1c1e;
  border-width:0 2px 2px 0;transform:rotate(45deg)}
.logo{max-width:${LOGO.width - 20}px;max-height:${LOGO.height}px;vertical-align:top}
.signing-line{width:${SIGNATURE.width}px;border-bottom:1px solid #1c1c1e}
.ink{display:block;max-width:${SIGNATURE.width}px;max-height:${SIGNATURE.height}px}
.foot{position:absolute;bottom:${PAGE.bottom}px;width:${BODY_WIDTH}px;border-top:1px solid #dcdce0}
.watermark{position:absolute;left:0;top:480px;width:100%;text-align:center;font-size:88px;font-weight:700;
  color:#000;opacity:.09;transform:rotate(-40deg)}
@media screen{body{background:#d1d1d6}.page+.page{margin-top:16px}}
`;
}
