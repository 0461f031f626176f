import { WebView } from 'react-native-webview';

export interface PdfPagesProps {
  html: string;
  title: string;
}

export const PdfPages = ({ html, title }: PdfPagesProps) => (
  <WebView
    testID="pdf-pages"
    aria-label={title}
    source={{ html }}
    originWhitelist={['about:*']}
    javaScriptEnabled={false}
    textZoom={100}
    setBuiltInZoomControls
  />
);
