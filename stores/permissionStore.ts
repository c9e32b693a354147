import type { HealthPermission } from '../services/health';
import type { NotificationPermission } from '../services/notifier';

/** The permissions as last read from the system: at launch, on foreground and after a request. */
export interface PermissionState {
  health: HealthPermission;
  notifications: NotificationPermission;
}

export const INITIAL_PERMISSION_STATE: PermissionState = {
  health: 'undetermined',
  notifications: 'undetermined',
};
