import type { SessionPlan } from '../sessionPlan';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupExtrasSchema,
  type BackupExtras,
  type BackupSession,
} from './backupFormat';
import type { ExportWriter } from './exportWriter';
import type { SessionRecord } from './importSource';

export function createBackupWriter(extras: BackupExtras, exportedAtMs: number): ExportWriter {
  const indexByPlanJson = new Map<string, number>();
  const pages: string[] = [];

  function registerPlan(plan: SessionPlan): number {
    const planJson = JSON.stringify(plan);
    const planIndex = indexByPlanJson.get(planJson) ?? indexByPlanJson.size;
    indexByPlanJson.set(planJson, planIndex);
    return planIndex;
  }

  function formatRecord({ session, journalEntry }: SessionRecord): string {
    const { endedAt, plan, ...fields } = session;
    return JSON.stringify({
      ...fields,
      refId: fields.refId ?? undefined,
      healthSampleId: fields.healthSampleId ?? undefined,
      planIndex: plan ? registerPlan(plan) : undefined,
      journalEntry: journalEntry ?? undefined,
    } satisfies BackupSession);
  }

  return {
    appendRecords(records) {
      pages.push(records.map(formatRecord).join(',\n'));
    },
    getText() {
      const fieldsJson = JSON.stringify({
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        exportedAt: new Date(exportedAtMs).toISOString(),
        // The schema drops what a backup must not carry, such as the Pro status.
        ...backupExtrasSchema.parse(extras),
      });
      // The two arrays are JSON already, so they are spliced in before the closing brace.
      return [
        `${fieldsJson.slice(0, -1)},`,
        `"plans":[${[...indexByPlanJson.keys()].join(',\n')}],`,
        `"sessions":[\n${pages.join(',\n')}\n]}\n`,
      ].join('\n');
    },
  };
}
