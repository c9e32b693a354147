import { insertSessions } from '../../db/sessionRepository';
import {
  insertJournalEntries,
  listSimilarSessions,
  readBackupExtras,
  writeExtrasChanges,
} from '../../db/transferRepository';
import type { Session } from '../../domain/session';
import {
  getExtrasChanges,
  summarizeImport,
  type ImportChanges,
  type ImportFile,
  type ImportSummary,
} from '../../domain/transfer/importChanges';
import { checkFileSize, type SessionRecord } from '../../domain/transfer/importSource';
import { matchSessions, type StoredSession } from '../../domain/transfer/matchSessions';
import { readImportFile } from '../../domain/transfer/readImportFile';
import type { PickedDocument } from '../../services/documents';
import type { SqlConnection } from '../../services/sqlConnection';
import type { AppContext } from '../appContext';
import { runOrNotify } from '../noticeStore';
import { updateSoundSelection } from '../soundStore';
import { reloadStoredData } from './reloadStoredData';
import { syncServices } from './syncServices';

const BATCH_SIZE = 2000;

/** Receives a fraction from 0 to 1. */
type ProgressListener = (fraction: number) => void;

export interface ImportPreview {
  file: ImportFile;
  summary: ImportSummary;
}

/** Maps the progress of one step onto the range from `start` to `end` of the whole. */
function scaleProgress(onProgress: ProgressListener, start: number, end: number): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}

function getSessions(records: SessionRecord[]): Session[] {
  return records.map(({ session }) => session);
}

/** Each batch waits for the database, which lets the interface draw in between. */
async function processBatches(
  records: SessionRecord[],
  processBatch: (batch: SessionRecord[]) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    await processBatch(records.slice(start, start + BATCH_SIZE));
    onProgress?.(Math.min(1, (start + BATCH_SIZE) / records.length));
  }
}

async function findChanges(
  app: AppContext,
  connection: SqlConnection,
  { records, extras }: ImportFile,
  onProgress: ProgressListener,
): Promise<ImportChanges> {
  const storedById = new Map<string, StoredSession>();
  await processBatches(
    records,
    async (batch) => {
      for (const stored of await listSimilarSessions(connection, getSessions(batch)))
        storedById.set(stored.id, stored);
    },
    onProgress,
  );
  return {
    ...matchSessions(records, storedById),
    extras:
      extras &&
      getExtrasChanges(extras, await readBackupExtras(connection, app.soundStore.getState())),
  };
}

async function writeChanges(
  connection: SqlConnection,
  { newRecords, completingRecords, extras }: ImportChanges,
  onProgress: ProgressListener,
): Promise<void> {
  await processBatches(
    newRecords,
    async (batch) => {
      await insertSessions(connection, getSessions(batch));
      await insertJournalEntries(connection, batch);
    },
    onProgress,
  );
  await processBatches(completingRecords, (batch) => insertJournalEntries(connection, batch));
  if (extras) await writeExtrasChanges(connection, extras);
}

/** Reads `document` and reports what it would add. Writes nothing; rejects for an invalid file. */
export async function previewImport(
  app: AppContext,
  document: PickedDocument,
  onProgress: ProgressListener,
): Promise<ImportPreview> {
  checkFileSize(document.byteLength);
  const { clock, device } = app.services;
  const environment = {
    nowMs: clock.getNow(),
    timeZone: clock.getTimeZone(),
    createUuid: () => device.createUuid(),
  };
  const onReadProgress = scaleProgress(onProgress, 0, 0.7);
  const text = await document.readText();
  const file = await readImportFile(document.name, text, environment, (fraction) => {
    onReadProgress(fraction);
    return new Promise((resolve) => setTimeout(resolve, 0));
  });
  const changes = await app.database.read((connection) =>
    findChanges(app, connection, file, scaleProgress(onProgress, 0.7, 1)),
  );
  return { file, summary: summarizeImport(file, changes) };
}

/** Adds what is new in `file` in one transaction. When it rejects, nothing was written. */
export async function importData(
  app: AppContext,
  file: ImportFile,
  onProgress: ProgressListener,
): Promise<ImportSummary> {
  const changes = await app.database.write(async (connection) => {
    // Compared again, because a watch session can arrive while the preview is open.
    const current = await findChanges(app, connection, file, scaleProgress(onProgress, 0, 0.2));
    await writeChanges(connection, current, scaleProgress(onProgress, 0.2, 0.95));
    return current;
  });
  if (changes.extras?.soundSelection)
    await updateSoundSelection(app, changes.extras.soundSelection);
  await runOrNotify(app, 'Your import is saved. Reopen Stillspring to see it.', () =>
    reloadStoredData(app),
  );
  void syncServices(app);
  return summarizeImport(file, changes);
}
