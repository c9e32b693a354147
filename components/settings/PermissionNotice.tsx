import type { ReactElement } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { InlineNotice } from '../common/InlineNotice';

/** Explains a denied permission, which only the system settings can grant again. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { device } = useAppContext().services;
  return (
    <InlineNotice
      action={{ label: 'Open settings', onPress: () => device.openSystemSettings() }}
      message={message}
    />
  );
}
