import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useRootNavigation } from '../routes';

export interface LeaveRequest {
  confirm: () => void;
  cancel: () => void;
}

/** While `isRequired`, turns Close, Android Back and the iOS swipe into a pending request. */
export function useLeaveConfirmation(isRequired: boolean): LeaveRequest | null {
  const navigation = useRootNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  return (
    pendingAction && {
      confirm: () => navigation.dispatch(pendingAction),
      cancel: () => setPendingAction(null),
    }
  );
}
