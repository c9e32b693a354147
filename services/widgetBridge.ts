import type { LocalDate } from '../domain/localDate';

export interface WidgetBridge {
  /** The widget shows `minutes` while the device's date is `localDate`, and 0 on any other date. */
  setTodayMinutes(minutes: number, localDate: LocalDate): Promise<void>;
}
