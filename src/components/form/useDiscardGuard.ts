import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION, useDialogs } from '../overlays/DialogProvider';

/** Asks before the user leaves a changed form. After saving, call the result before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingAllowedRef.current = true;
  };
}
