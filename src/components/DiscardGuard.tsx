import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Closes the screen without a question. */
  isSaved: boolean;
  title: string;
  message: string;
}

/** Asks before a back button or gesture closes a screen that holds unsaved input. */
export function DiscardGuard({
  hasChanges,
  isSaved,
  title,
  message,
}: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  return (
    <ConfirmDialog
      isDestructive
      isVisible={pendingAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        if (pendingAction) navigation.dispatch(pendingAction);
      }}
    />
  );
}
