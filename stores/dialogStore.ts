import type { MascotPose } from '../constants/artwork';
import type { AppContext } from './appContext';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  /** Without it the dialog has one button. */
  cancelLabel?: string;
  isDestructive?: boolean;
  mascotPose?: MascotPose;
}

export interface DialogState {
  dialog: { content: DialogContent; resolve: (isConfirmed: boolean) => void } | null;
}

export const INITIAL_DIALOG_STATE: DialogState = { dialog: null };

export function closeDialog(app: AppContext, isConfirmed: boolean): void {
  const { dialog } = app.dialogStore.getState();
  app.dialogStore.setState({ dialog: null });
  dialog?.resolve(isConfirmed);
}

/** Resolves to whether the user confirmed. It cancels a dialog that is open already. */
export function showDialog(app: AppContext, content: DialogContent): Promise<boolean> {
  closeDialog(app, false);
  return new Promise((resolve) => app.dialogStore.setState({ dialog: { content, resolve } }));
}
