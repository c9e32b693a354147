import type { Health, HealthPermission, MindfulSample } from '../../services/health';

export interface FakeHealth extends Health {
  permission: HealthPermission;
  /** What the user answers when permission is requested. */
  requestOutcome: 'granted' | 'denied';
  isFailing: boolean;
  samplesById: Map<string, MindfulSample>;
}

export function createFakeHealth(storeName = 'Apple Health'): FakeHealth {
  function assertWritable(): void {
    if (health.isFailing || health.permission !== 'granted') {
      throw new Error(
        `The fake health store refused (isFailing: ${health.isFailing}, permission: ${health.permission})`,
      );
    }
  }

  const health: FakeHealth = {
    storeName,
    permission: 'undetermined',
    requestOutcome: 'granted',
    isFailing: false,
    samplesById: new Map(),
    openSettings: () => undefined,
    getPermission: async () => health.permission,
    async requestPermission() {
      if (health.permission === 'undetermined') health.permission = health.requestOutcome;
      return health.permission;
    },
    async writeSample(sample) {
      assertWritable();
      const sampleId = `sample-${sample.sessionId}`;
      health.samplesById.set(sampleId, sample);
      return sampleId;
    },
    async deleteSample(sampleId) {
      assertWritable();
      health.samplesById.delete(sampleId);
    },
  };
  return health;
}
