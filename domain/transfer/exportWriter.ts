import type { SessionRecord } from './importSource';

/** Builds a file page by page, so that the whole history is never in memory as objects. */
export interface ExportWriter {
  appendRecords(records: SessionRecord[]): void;
  getText(): string;
}
