import {
  deleteRecordsByUuids,
  getGrantedPermissions,
  initialize,
  insertRecords,
  MindfulnessSessionType,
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
    async requestPermission() {
      if (!(await support.isMindfulnessAvailable())) return 'unavailable';
      await initialize();
      await recordPermissionRequest('health');
      await requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }]);
      return getPermission();
    },
    async writeSample({ sessionId, startedAt, endedAt }) {
      await initialize();
      await insertRecords([
        {
          recordType: RECORD_TYPE,
          mindfulnessSessionType: MindfulnessSessionType.MEDITATION,
          startTime: new Date(startedAt).toISOString(),
          endTime: new Date(endedAt).toISOString(),
          metadata: {
            clientRecordId: sessionId,
            recordingMethod: RecordingMethod.RECORDING_METHOD_ACTIVELY_RECORDED,
          },
        },
      ]);
      // The client record id names the same record after any number of writes.
      return sessionId;
    },
    async deleteSample(sampleId) {
      await initialize();
      await deleteRecordsByUuids(RECORD_TYPE, [], [sampleId]);
    },
  };
}
