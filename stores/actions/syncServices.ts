import type { AppContext } from '../appContext';
import { runOrNotify } from '../noticeStore';
import { loadPractice } from '../practiceStore';
import { syncHealth } from './syncHealth';
import { syncReminders } from './syncReminders';

async function syncWidget(app: AppContext): Promise<void> {
  const { todayMinutes } = app.practiceStore.getState();
  await runOrNotify(app, 'The widget couldn’t be updated.', () =>
    app.services.widgetBridge.setTodayMinutes(todayMinutes, app.calendarStore.getState().today),
  );
}

/** Brings the widget, the reminders and the health store in line with the stores. Never rejects. */
export async function syncServices(app: AppContext): Promise<void> {
  await Promise.all([syncWidget(app), syncReminders(app), syncHealth(app)]);
}

/** Updates the screens after the sessions or the date changed; the services follow in the background. */
export async function publishPracticeChange(app: AppContext): Promise<void> {
  await runOrNotify(app, 'Your totals couldn’t be refreshed.', () => loadPractice(app));
  void syncServices(app);
}
