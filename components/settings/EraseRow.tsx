import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { eraseAllData } from '../../stores/actions/eraseAllData';
import { showDialog } from '../../stores/dialogStore';
import { LinkRow } from '../common/Rows';

export function EraseRow(): ReactElement {
  const app = useAppContext();
  const [runErase, isErasing] = useExclusiveAction(() => eraseAllData(app));

  async function confirmErase(): Promise<void> {
    const isConfirmed = await showDialog(app, {
      title: 'Erase all data?',
      message: `Your sessions, reflections, patterns, favorites and settings will be gone for good. Mindful minutes already in ${app.services.health.storeName} stay there, and Pro is kept.`,
      confirmLabel: 'Erase everything',
      cancelLabel: 'Keep my data',
      isDestructive: true,
    });
    if (isConfirmed) await runErase();
  }

  return (
    <LinkRow
      icon={TrashIcon}
      isBusy={isErasing}
      isDestructive
      onPress={confirmErase}
      title="Erase all data"
    />
  );
}
