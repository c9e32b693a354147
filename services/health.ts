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
  /** Also resolves when the sample no longer exists. */
  deleteSample(sampleId: string): Promise<void>;
}
