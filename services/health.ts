export type HealthPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface MindfulSample {
  /** Identifies the sample in the health store, so that writing it again makes no second sample. */
  sessionId: string;
  startedAt: number;
  endedAt: number;
}

export interface Health {
  /** The name that users know the store by: "Apple Health" or "Health Connect". */
  storeName: string;
  getPermission(): Promise<HealthPermission>;
  requestPermission(): Promise<HealthPermission>;
  /** Resolves to the id of the sample. */
  writeSample(sample: MindfulSample): Promise<string>;
  /** Opens the screen on which the user can change the permission. */
  openSettings(): void;
  /** Also resolves when there is no such sample, as for an id in a backup from the other platform. */
  deleteSample(sampleId: string): Promise<void>;
}
