import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueNotApplicable,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import { z } from 'zod';
import type { Health, HealthPermission } from '../health';

const SAMPLE_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
/** `HKError.errorNoData`. The library passes a native error on only as its description. */
const NO_DATA_ERROR_PATTERN = /com\.apple\.healthkit Code=11\b/;

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, HealthPermission> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return 'unavailable';
  return PERMISSION_BY_STATUS[authorizationStatusFor(SAMPLE_TYPE)];
}

export function createHealth(): Health {
  return {
    storeName: 'Apple Health',
    getPermission,
    // The permission is in the Health app, not on the app's own page in Settings.
    openSettings: () => void Linking.openURL('x-apple-health://').catch(() => undefined),
    async requestPermission() {
      // The result tells only that the prompt ended, not what the user chose.
      if (isHealthDataAvailable()) await requestAuthorization({ toShare: [SAMPLE_TYPE] });
      return getPermission();
    },
    async writeSample({ sessionId, startedAt, endedAt }) {
      const sample = await saveCategorySample(
        SAMPLE_TYPE,
        CategoryValueNotApplicable.notApplicable,
        new Date(startedAt),
        new Date(endedAt),
        // These are HealthKit's raw keys; the library's typed `HKSyncIdentifier` is not one. A
        // higher version replaces the stored sample, so the id of a retry is the stored one.
        { HKMetadataKeySyncIdentifier: sessionId, HKMetadataKeySyncVersion: Date.now() },
      );
      if (!sample) throw new Error(`HealthKit saved no sample for sessionId ${sessionId}`);
      return sample.uuid;
    },
    async deleteSample(sampleId) {
      if (!z.guid().safeParse(sampleId).success) return;
      try {
        await deleteObjects(SAMPLE_TYPE, { uuid: sampleId });
      } catch (error) {
        if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
      }
    },
  };
}
