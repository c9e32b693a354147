import { listSessionRecords, readBackupExtras } from '../../db/transferRepository';
import { formatNumber } from '../../domain/text';
import { createBackupWriter } from '../../domain/transfer/backupWriter';
import type { ExportWriter } from '../../domain/transfer/exportWriter';
import { MAX_FILE_BYTES, MAX_FILE_MB, MAX_SESSION_COUNT } from '../../domain/transfer/importSource';
import { createSessionCsvWriter } from '../../domain/transfer/sessionCsvWriter';
import type { SqlConnection } from '../../services/sqlConnection';
import type { AppContext } from '../appContext';
import { showDialog } from '../dialogStore';
import { runOrNotify, showNotice } from '../noticeStore';

const PAGE_SIZE = 1000;

const FILE_TYPES = {
  backup: { prefix: 'stillspring-backup', extension: 'json', mimeType: 'application/json' },
  csv: { prefix: 'stillspring-sessions', extension: 'csv', mimeType: 'text/csv' },
} as const;
export type ExportFormat = keyof typeof FILE_TYPES;

/** Appends every session to `writer`, and resolves to their number. */
async function appendAllSessions(connection: SqlConnection, writer: ExportWriter): Promise<number> {
  let sessionCount = 0;
  let records = await listSessionRecords(connection, undefined, PAGE_SIZE);
  while (records.length > 0) {
    writer.appendRecords(records);
    sessionCount += records.length;
    records = await listSessionRecords(connection, records.at(-1)?.session, PAGE_SIZE);
  }
  return sessionCount;
}

/** All pages are read in one operation, so that no write falls between two of them. */
function createExport(
  app: AppContext,
  format: ExportFormat,
): Promise<{ text: string; sessionCount: number }> {
  return app.database.read(async (connection) => {
    const writer =
      format === 'csv'
        ? createSessionCsvWriter()
        : createBackupWriter(
            await readBackupExtras(connection, app.soundStore.getState()),
            app.services.clock.getNow(),
          );
    const sessionCount = await appendAllSessions(connection, writer);
    return { text: writer.getText(), sessionCount };
  });
}

/** Resolves to `true` at once when the file is within the import limits, and asks otherwise. */
async function confirmSize(app: AppContext, text: string, sessionCount: number): Promise<boolean> {
  if (sessionCount <= MAX_SESSION_COUNT && new TextEncoder().encode(text).length <= MAX_FILE_BYTES)
    return true;
  return showDialog(app, {
    title: 'This file is very large',
    message: `It holds your whole history, but Stillspring can’t import more than ${MAX_FILE_MB} MB or ${formatNumber(MAX_SESSION_COUNT)} sessions from one file.`,
    confirmLabel: 'Export anyway',
    cancelLabel: 'Cancel',
  });
}

/** Hands the file to the share sheet. Resolves to `false` after a failure, which it shows. */
export function exportData(app: AppContext, format: ExportFormat): Promise<boolean> {
  const failureMessage = 'The export didn’t work. Your data is safe, so please try again.';
  return runOrNotify(app, failureMessage, async () => {
    const { text, sessionCount } = await createExport(app, format);
    if (format === 'csv' && sessionCount === 0)
      return showNotice(app, 'There are no sessions to export yet.');
    if (!(await confirmSize(app, text, sessionCount))) return;
    const { prefix, extension, mimeType } = FILE_TYPES[format];
    const name = `${prefix}-${app.calendarStore.getState().today}.${extension}`;
    await app.services.documents.shareDocument({ name, mimeType, text });
  });
}
