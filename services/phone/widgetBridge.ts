import { requireTodayWidgetModule } from '../../modules/today-widget';
import type { WidgetBridge } from '../widgetBridge';

export function createWidgetBridge(): WidgetBridge {
  const widget = requireTodayWidgetModule();
  return { setTodayMinutes: (minutes, localDate) => widget.setTodayMinutes(minutes, localDate) };
}
