import type { ReactElement } from 'react';

import type { DocumentPreviewProps } from '../../src/services/types';

export function DocumentPreview({ html, title }: DocumentPreviewProps): ReactElement {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0, backgroundColor: 'white' }}
    />
  );
}
