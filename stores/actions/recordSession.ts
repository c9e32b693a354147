import { deleteCheckpoint } from '../../db/checkpointRepository';
import { getMinutesOnDate, listStreakRuns } from '../../db/dailyTotalRepository';
import { insertCelebratedMilestone, listCelebratedMilestones } from '../../db/milestoneRepository';
import { insertSessions } from '../../db/sessionRepository';
import type { LocalDate } from '../../domain/localDate';
import type { Session } from '../../domain/session';
import { describeMilestone, findCurrentRun, findNewMilestone } from '../../domain/streak';
import type { SqlConnection } from '../../services/sqlConnection';
import type { AppContext } from '../appContext';
import { readCalendarState } from '../calendarStore';
import { publishPracticeChange } from './syncServices';

async function claimMilestone(
  connection: SqlConnection,
  addedDate: LocalDate,
  today: LocalDate,
): Promise<number | null> {
  const run = findCurrentRun(await listStreakRuns(connection), today);
  if (!run) return null;
  const milestone = findNewMilestone(
    run,
    addedDate,
    await listCelebratedMilestones(connection, run),
  );
  if (milestone !== null) await insertCelebratedMilestone(connection, milestone, run.endDate);
  return milestone;
}

async function celebrateMilestone(app: AppContext, milestone: number): Promise<void> {
  app.practiceStore.setState({ milestone });
  const { notifier } = app.services;
  try {
    if ((await notifier.getPermission()) === 'granted')
      await notifier.showNotification(describeMilestone(milestone));
  } catch {
    // The banner celebrates the milestone without the notification.
  }
}

/**
 * Stores `session` and resolves to whether it is now stored. It is idempotent by id. The session,
 * its milestone and the removal of its checkpoint are one transaction, so a restart repeats none.
 */
export async function recordSession(app: AppContext, session: Session): Promise<boolean> {
  const { today } = readCalendarState(app.services.clock);
  try {
    const milestone = await app.database.write(async (connection) => {
      const isFirstOfDay = (await getMinutesOnDate(connection, session.localDate)) === 0;
      await insertSessions(connection, [session]);
      await deleteCheckpoint(connection, session.id);
      return isFirstOfDay ? claimMilestone(connection, session.localDate, today) : null;
    });
    if (milestone !== null) void celebrateMilestone(app, milestone);
  } catch {
    return false;
  }
  await publishPracticeChange(app);
  return true;
}
