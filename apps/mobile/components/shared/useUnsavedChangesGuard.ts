import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDialogs } from '@waxwing/ui';
import { useCallback, useRef } from 'react';

/** Asks before the screen closes with unsaved changes. Call `allowLeaving` after a save, then navigate. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    void dialogs
      .confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}
