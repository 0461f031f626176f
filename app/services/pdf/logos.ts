import type { Size } from '@/domain/ink';
import { pngSize } from '@/domain/png';

import type { Sheet } from './document';
import { pngUrl, type RowCell } from './markup';

/** The logo, as large as fits `limit`. */
export type LogoCell = (png: string, limit: Size) => RowCell;

/** A logo that several sheets bear goes into the stylesheet once, since a copy on each could fill the memory. */
export function prepareLogos(sheets: Sheet[]): { logoRules: string; logoCell: LogoCell } {
  const uses = new Map<string, number>();
  for (const { logoPng } of sheets) if (logoPng) uses.set(logoPng, (uses.get(logoPng) ?? 0) + 1);
  const shared = [...uses].filter(([, count]) => count > 1).map(([png]) => png);

  return {
    logoRules: shared.map((png, index) => `[data-logo="${index}"]{content:url(${pngUrl(png)})}`).join('\n'),
    logoCell(png, limit) {
      const pixels = pngSize(png);
      const scale = Math.min(limit.width / pixels.width, limit.height / pixels.height);
      const width = pixels.width * scale;
      const height = pixels.height * scale;
      const source = shared.includes(png) ? `data-logo="${shared.indexOf(png)}"` : `src="${pngUrl(png)}"`;
      const style = `width:${width.toFixed(2)}px;height:${height.toFixed(2)}px`;
      return {
        lines: [{ html: `<img class="logo" alt="" ${source} style="${style}">`, height: Math.round(height) }],
        width: Math.round(width),
      };
    },
  };
}
