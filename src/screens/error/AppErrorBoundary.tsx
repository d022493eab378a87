import * as SplashScreen from 'expo-splash-screen';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RegulatorFallback } from '../../components/RegulatorFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch } from '../../redux/hooks';
import { sendUsageCounts, trackEvent } from '../../redux/usage/thunks';

function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen hasTopInset>
      <ScrollContent>
        <EmptyState
          tone="neutral"
          icon="warning-outline"
          title="Something went wrong"
          message="That screen couldn’t be shown. Your saved carriers and records are still here."
        >
          <Button label="Back to Search" onPress={() => resetErrorBoundary()} />
        </EmptyState>
        <RegulatorFallback />
      </ScrollContent>
    </Screen>
  );
}

/** A reset mounts the navigator afresh, so the screen that failed is not shown again. */
export function AppErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();

  function handleError(): void {
    // If the first render failed, navigation never became ready to hide the splash screen.
    SplashScreen.hide();
    dispatch(trackEvent('render_failed'));
    void dispatch(sendUsageCounts());
  }

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
