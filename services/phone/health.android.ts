import {
  deleteRecordsByTimeRange,
  getGrantedPermissions,
  initialize,
  insertRecords,
  MindfulnessSessionType,
  openHealthConnectSettings,
  RecordingMethod,
  requestPermission,
} from 'react-native-health-connect';
import { requireHealthConnectSupportModule } from '../../modules/health-connect-support';
import type { Health, HealthPermission } from '../health';
import { recordPermissionRequest, wasPermissionRequested } from './permissionRequests';

const RECORD_TYPE = 'MindfulnessSession';

export function createHealth(): Health {
  const support = requireHealthConnectSupportModule();

  async function getPermission(): Promise<HealthPermission> {
    if (!(await support.isMindfulnessAvailable())) return 'unavailable';
    await initialize();
    const isGranted = (await getGrantedPermissions()).some(
      ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE,
    );
    if (isGranted) return 'granted';
    return (await wasPermissionRequested('health')) ? 'denied' : 'undetermined';
  }

  return {
    storeName: 'Health Connect',
    getPermission,
    openSettings: () => openHealthConnectSettings(),
    async requestPermission() {
      if (!(await support.isMindfulnessAvailable())) return 'unavailable';
      await initialize();
      await recordPermissionRequest('health');
      await requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }]);
      return getPermission();
    },
    async writeSample({ sessionId, startedAt, endedAt }) {
      const startTime = new Date(startedAt).toISOString();
      const endTime = new Date(endedAt).toISOString();
      await initialize();
      await insertRecords([
        {
          recordType: RECORD_TYPE,
          mindfulnessSessionType: MindfulnessSessionType.MEDITATION,
          startTime,
          endTime,
          metadata: {
            // A second write with the same client record id updates the record.
            clientRecordId: sessionId,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          },
        },
      ]);
      return `${startTime}/${endTime}`;
    },
    // Deleting by record id fails once the user has removed the record, so the sample id is its
    // ISO 8601 interval. A range matches only this app's records, and sessions never overlap.
    async deleteSample(sampleId) {
      const [startTime, endTime] = sampleId.split('/');
      if (!startTime || !endTime) return;
      await initialize();
      await deleteRecordsByTimeRange(RECORD_TYPE, { operator: 'between', startTime, endTime });
    },
  };
}
