import { useState } from 'react';

import { PAGE } from '@/services/pdf/geometry';

import { Fill } from './Stack';
import type { PdfPagesProps } from './PdfPages';

export function PdfPages({ html, title }: PdfPagesProps) {
  const [room, setRoom] = useState({ width: PAGE.width, height: PAGE.height });
  const scale = Math.min(1, room.width / PAGE.width);
  return (
    <Fill
      style={{ overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <iframe
        data-testid="pdf-pages"
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin allow-modals"
        style={{
          position: 'absolute',
          left: (room.width - PAGE.width * scale) / 2,
          border: 0,
          width: PAGE.width,
          height: room.height / scale,
          transform: `scale(${scale})`,
          transformOrigin: '0 0',
        }}
      />
    </Fill>
  );
}
