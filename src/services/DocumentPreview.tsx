import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentPreviewProps } from './types';

export function DocumentPreview({ html, title }: DocumentPreviewProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['*']}
      javaScriptEnabled={false}
      // By default iOS turns registration and company numbers into phone links.
      dataDetectorTypes={['none']}
    />
  );
}
