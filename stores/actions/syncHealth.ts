import {
  insertSampleDeletion,
  listSampleDeletions,
  removeSampleDeletion,
} from '../../db/sampleDeletionRepository';
import { listUnsyncedSessions, markSessionSynced } from '../../db/sessionRepository';
import type { Session } from '../../domain/session';
import type { HealthPermission } from '../../services/health';
import type { AppContext } from '../appContext';
import { runOrNotify, showNotice } from '../noticeStore';
import { updateSettings } from '../settingsStore';

const BATCH_SIZE = 100;

function showRefusalNotice(app: AppContext, permission: HealthPermission): void {
  const { storeName } = app.services.health;
  showNotice(
    app,
    permission === 'unavailable'
      ? `${storeName} is unavailable on this device.`
      : `${storeName} sync is off because Stillspring doesn’t have permission.`,
  );
}

async function writeSample(app: AppContext, { id, startedAt, endedAt }: Session): Promise<void> {
  const sampleId = await app.services.health.writeSample({ sessionId: id, startedAt, endedAt });
  await app.database.write(async (connection) => {
    const sessionExists = await markSessionSynced(connection, id, sampleId);
    if (!sessionExists)
      await insertSampleDeletion(connection, { writer: 'phone', targetId: sampleId });
  });
}

/** Runs `operation` for every item, so that one that keeps failing blocks no other, and then rethrows. */
async function runForEach<Item>(
  items: Item[],
  operation: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) await operation(item).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}

async function writePendingSamples(app: AppContext): Promise<void> {
  while (app.settingsStore.getState().healthOn) {
    const sessions = await app.database.read((connection) =>
      listUnsyncedSessions(connection, BATCH_SIZE),
    );
    if (sessions.length === 0) return;
    await runForEach(sessions, (session) => writeSample(app, session));
  }
}

async function deletePendingSamples(app: AppContext, permission: HealthPermission): Promise<void> {
  const { health, watchLink } = app.services;
  await runForEach(await app.database.read(listSampleDeletions), async ({ writer, targetId }) => {
    if (writer === 'phone' && permission !== 'granted') return;
    if (writer === 'phone') await health.deleteSample(targetId);
    else await watchLink.requestSampleDeletion(targetId);
    await app.database.write((connection) => removeSampleDeletion(connection, targetId));
  });
}

async function runHealthSync(app: AppContext): Promise<void> {
  const permission = await app.services.health.getPermission();
  app.permissionStore.setState({ health: permission });
  if (app.settingsStore.getState().healthOn && permission !== 'granted') {
    await updateSettings(app, { healthOn: false });
    showRefusalNotice(app, permission);
  }
  try {
    await writePendingSamples(app);
  } finally {
    await deletePendingSamples(app, permission);
  }
}

/** Writes and deletes the samples that are pending. What fails stays pending. Never rejects. */
export async function syncHealth(app: AppContext): Promise<void> {
  const message = `${app.services.health.storeName} couldn’t be updated. Stillspring will try again later.`;
  await runOrNotify(app, message, () => app.mutexes.health.runExclusive(() => runHealthSync(app)));
}

export async function setHealthOn(app: AppContext, isOn: boolean): Promise<void> {
  if (!isOn) return updateSettings(app, { healthOn: false });
  const { health } = app.services;
  await runOrNotify(app, `${health.storeName} couldn’t be reached. Please try again.`, async () => {
    const permission = await health.requestPermission();
    app.permissionStore.setState({ health: permission });
    if (permission !== 'granted') return showRefusalNotice(app, permission);
    await updateSettings(app, { healthOn: true });
    await syncHealth(app);
  });
}
