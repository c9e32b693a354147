import type { LocalDate } from '../../domain/localDate';
import type { WidgetBridge } from '../../services/widgetBridge';

export interface FakeWidgetBridge extends WidgetBridge {
  calls: { minutes: number; localDate: LocalDate }[];
}

export function createFakeWidgetBridge(): FakeWidgetBridge {
  const calls: FakeWidgetBridge['calls'] = [];
  return {
    calls,
    async setTodayMinutes(minutes, localDate) {
      calls.push({ minutes, localDate });
    },
  };
}
