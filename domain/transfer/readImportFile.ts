import { isRecordable } from '../session';
import type { ImportFile } from './importChanges';
import type { ImportEnvironment, SessionRecord } from './importSource';
import { removeRepeatedRecords } from './matchSessions';
import { openImportSource } from './openImportSource';

const BATCH_SIZE = 1000;

/**
 * Validates every record of `text`, or rejects with `InvalidFileError`. Between batches it awaits
 * `onProgress`, which receives a fraction from 0 to 1 and can let the interface draw.
 */
export async function readImportFile(
  name: string,
  text: string,
  environment: ImportEnvironment,
  onProgress: (fraction: number) => Promise<void>,
): Promise<ImportFile> {
  const { format, recordCount, readRecord, extras } = openImportSource(text, environment);
  const recordableRecords: SessionRecord[] = [];
  for (let index = 0; index < recordCount; index += 1) {
    if (index > 0 && index % BATCH_SIZE === 0) await onProgress(index / recordCount);
    const record = readRecord(index);
    if (isRecordable(record.session)) recordableRecords.push(record);
  }
  const records = removeRepeatedRecords(recordableRecords, format);
  return {
    name,
    format,
    records,
    repeatedCount: recordableRecords.length - records.length,
    tooShortCount: recordCount - recordableRecords.length,
    extras,
  };
}
