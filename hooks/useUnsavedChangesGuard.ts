import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { showDialog } from '../stores/dialogStore';
import { useAppContext } from './useAppContext';

/**
 * Asks before the screen is left with unsaved changes, by button, swipe or Android back. Returns a
 * function that leaves without asking, for use after a save or a delete.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const app = useAppContext();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeavingRef.current ||
      (await showDialog(app, {
        title: 'Discard your changes?',
        message: 'What you changed here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
