import type { ReactElement } from 'react';

import type { RetryableFailureKind } from '../api/failure';
import { Banner } from './Banner';
import { FAILURE_CONTENT } from './RequestFailure';

interface FailureBannerProps {
  kind: RetryableFailureKind;
  /** Says what is shown in place of the response. */
  message: string;
  onRetry: () => void;
  isRetrying: boolean;
}

/** A failed request on a screen that still has content. Without content, use `RequestFailure`. */
export function FailureBanner({
  kind,
  message,
  onRetry,
  isRetrying,
}: FailureBannerProps): ReactElement {
  const { icon, title } = FAILURE_CONTENT[kind];

  return (
    <Banner
      icon={icon}
      title={title}
      message={message}
      action={{ label: 'Retry', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
