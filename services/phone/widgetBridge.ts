import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requireTodayWidgetModule } from '../../modules/today-widget';
import type { WidgetBridge } from '../widgetBridge';

// targets/widget/DailyTotal.swift reads the same group and key.
const APP_GROUP = 'group.app.stillspring';
const STORAGE_KEY = 'dailyTotal';

function createIosWidgetBridge(): WidgetBridge {
  const storage = new ExtensionStorage(APP_GROUP);
  return {
    async setTodayMinutes(minutes, localDate) {
      // One value, so that the widget never reads the minutes of one date with another date.
      storage.set(STORAGE_KEY, JSON.stringify({ localDate, minutes }));
      ExtensionStorage.reloadWidget();
    },
  };
}

function createAndroidWidgetBridge(): WidgetBridge {
  const widget = requireTodayWidgetModule();
  return { setTodayMinutes: (minutes, localDate) => widget.setTodayMinutes(minutes, localDate) };
}

export function createWidgetBridge(): WidgetBridge {
  return Platform.OS === 'ios' ? createIosWidgetBridge() : createAndroidWidgetBridge();
}
