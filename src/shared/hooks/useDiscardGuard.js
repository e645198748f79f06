import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back leaving the screen while `hasUnsavedChanges`, until `confirmDiscard` or `allowLeaving` is called. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  // A ref, because saving and deleting navigate before the next render.
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isAsking: blockedAction !== null,
    confirmDiscard: () => navigation.dispatch(blockedAction),
    cancelDiscard: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
