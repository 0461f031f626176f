import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useMeasured } from '@/hooks/useMeasured';
import { PAGE } from '@/services/pdf/geometry';

import type { PdfPagesProps } from './PdfPages';
import { Fill } from './Stack';

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

export function PdfPages({ html, title, thumbnail, testID = 'pdf-pages' }: PdfPagesProps) {
  const [room = PAGE, measureRoom] = useMeasured();
  const [loadedHtml, setLoadedHtml] = useState<string>();
  const scale = Math.min(1, room.width / PAGE.width);
  return (
    <Fill style={styles.frame} onLayout={measureRoom}>
      <iframe
        data-testid={testID}
        // Printing waits for this.
        data-pages={loadedHtml === html ? 'loaded' : 'loading'}
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin allow-modals"
        inert={thumbnail}
        scrolling={thumbnail ? 'no' : undefined}
        onLoad={() => setLoadedHtml(html)}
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
