import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import type { ReactElement } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { usePermissionStore, useSettingsStore } from '../../hooks/useStores';
import type { HealthPermission } from '../../services/health';
import { setHealthOn } from '../../stores/actions/syncHealth';
import { InlineNotice } from '../common/InlineNotice';
import { SwitchRow } from '../common/Rows';

function describeHealthSync(healthOn: boolean, permission: HealthPermission): string {
  if (permission === 'unavailable') return 'Unavailable on this device';
  if (healthOn) return 'Mindful minutes are being saved';
  return 'Saves new and earlier sessions';
}

export function HealthRow(): ReactElement {
  const app = useAppContext();
  const { storeName } = app.services.health;
  const healthOn = useSettingsStore((settings) => settings.healthOn);
  const permission = usePermissionStore((permissions) => permissions.health);
  return (
    <>
      <SwitchRow
        icon={HeartbeatIcon}
        isDisabled={permission === 'unavailable'}
        isOn={healthOn}
        onChange={(isOn) => void setHealthOn(app, isOn)}
        subtitle={describeHealthSync(healthOn, permission)}
        title={storeName}
      />
      {permission === 'denied' && (
        <InlineNotice
          action={{ label: 'Open settings', onPress: app.services.health.openSettings }}
          message={`Access is off. Allow Stillspring to save mindful minutes in ${storeName}.`}
        />
      )}
    </>
  );
}
