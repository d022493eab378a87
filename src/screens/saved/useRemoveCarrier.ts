import { useCallback } from 'react';

import type { Carrier } from '../../api/types';
import { showToast } from '../../components/AppToast';
import { useAppDispatch } from '../../redux/hooks';
import { removeCarrier, undoRemoveCarrier } from '../../redux/saved/thunks';
import { useServices } from '../../services/ServicesContext';

/** Removes a carrier from Saved and offers to put it back, with its note. */
export function useRemoveCarrier(): (carrier: Carrier) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  return useCallback(
    (carrier) => {
      const removed = dispatch(removeCarrier(carrier.id));
      if (!removed) return;
      haptics.playImpact();
      showToast({
        message: `Removed ${carrier.name}`,
        action: { label: 'Undo', onPress: () => dispatch(undoRemoveCarrier(removed)) },
      });
    },
    [dispatch, haptics],
  );
}
