import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import type { ReactElement } from 'react';
import { REMINDER_TIME } from '../../domain/reminders';
import { formatTimeOfDay } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useCalendarStore, usePermissionStore, useSettingsStore } from '../../hooks/useStores';
import { setReminderOn } from '../../stores/actions/syncReminders';
import { InlineNotice } from '../common/InlineNotice';
import { SwitchRow } from '../common/Rows';

export function ReminderRow(): ReactElement {
  const app = useAppContext();
  const reminderOn = useSettingsStore((settings) => settings.reminderOn);
  const isDenied = usePermissionStore((permissions) => permissions.notifications === 'denied');
  const uses24HourClock = useCalendarStore((calendar) => calendar.uses24HourClock);
  return (
    <>
      <SwitchRow
        icon={MoonStarsIcon}
        isOn={reminderOn && !isDenied}
        onChange={(isOn) => void setReminderOn(app, isOn)}
        subtitle={`${formatTimeOfDay(REMINDER_TIME, uses24HourClock)}, on days you haven’t practiced`}
        title="Streak reminder"
      />
      {isDenied && (
        <InlineNotice
          action={{ label: 'Open settings', onPress: app.services.device.openSystemSettings }}
          message="Notifications are off in system settings"
        />
      )}
    </>
  );
}
