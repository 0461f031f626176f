import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import { Fill } from './Stack';

export interface PdfPagesProps {
  html: string;
  title: string;
  /** A picture in a small box: it neither scrolls nor zooms, and leaves touches to what is around it. */
  thumbnail?: boolean;
  testID?: string;
}

const styles = StyleSheet.create({ thumbnail: { pointerEvents: 'none' } });

/** The pages, scaled to the width of the box that they fill. */
export const PdfPages = ({ html, title, thumbnail, testID = 'pdf-pages' }: PdfPagesProps) => (
  <Fill style={thumbnail && styles.thumbnail}>
    <WebView
      testID={testID}
      aria-label={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      textZoom={100}
      scrollEnabled={!thumbnail}
      setBuiltInZoomControls={!thumbnail}
    />
  </Fill>
);
