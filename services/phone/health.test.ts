import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';
import { requireHealthConnectSupportModule } from '../../modules/health-connect-support';

jest.mock('../../modules/health-connect-support');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Each library's own JavaScript runs, above a stand-in for its native module. The HealthKit
// library binds every native method on import, so its stand-in creates methods on demand.
const mockHealthKit = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockHealthKit },
}));
const healthConnect = {
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  insertRecords: jest.fn(),
  deleteRecordsByTimeRange: jest.fn(),
};
NativeModules.HealthConnect = healthConnect;
const support = { isMindfulnessAvailable: jest.fn() };
requireHealthConnectSupportModule.mockReturnValue(support);

// Jest resolves this to health.ios.ts or health.android.ts, as Metro does.
const health = jest.requireActual('./health').createHealth();

const SAMPLE_UUID = '0B7E5D21-C3F4-4C57-9A68-6F1C2B9E4D3A';
const SAMPLE = {
  sessionId: '0b7e5d21-4d3a-4c57-9a68-6f1c2b9ec3f4',
  startedAt: Date.parse('2027-01-11T07:00Z'),
  endedAt: Date.parse('2027-01-11T07:05Z'),
};

function defineHealthKitTests() {
  const SAMPLE_TYPE = 'HKCategoryTypeIdentifierMindfulSession';

  beforeEach(() => {
    jest.resetAllMocks();
    mockHealthKit.isHealthDataAvailable.mockReturnValue(true);
    mockHealthKit.saveCategorySample.mockResolvedValue({ uuid: SAMPLE_UUID });
  });

  test.each([
    [0, 'undetermined'],
    [1, 'denied'],
    [2, 'granted'],
  ])('reads HKAuthorizationStatus %i as %s', async (status, expected) => {
    mockHealthKit.authorizationStatusFor.mockReturnValue(status);
    expect(await health.getPermission()).toBe(expected);
  });

  test('reports a device without health data as unavailable', async () => {
    mockHealthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await health.requestPermission()).toBe('unavailable');
  });

  test('asks only to write mindful sessions', async () => {
    await health.requestPermission();
    expect(mockHealthKit.requestAuthorization).toHaveBeenCalledWith({ toShare: [SAMPLE_TYPE] });
  });

  test('reports a refusal although the prompt succeeded', async () => {
    mockHealthKit.requestAuthorization.mockResolvedValue(true);
    mockHealthKit.authorizationStatusFor.mockReturnValue(1);
    expect(await health.requestPermission()).toBe('denied');
  });

  test('writes a sample with the session id as its sync identifier', async () => {
    await health.writeSample(SAMPLE);
    expect(mockHealthKit.saveCategorySample).toHaveBeenCalledWith(
      SAMPLE_TYPE,
      0,
      new Date('2027-01-11T07:00Z'),
      new Date('2027-01-11T07:05Z'),
      {
        HKMetadataKeySyncIdentifier: SAMPLE.sessionId,
        HKMetadataKeySyncVersion: expect.any(Number),
      },
    );
  });

  test('rejects a write that saved nothing', async () => {
    mockHealthKit.saveCategorySample.mockResolvedValue(undefined);
    await expect(health.writeSample(SAMPLE)).rejects.toThrow(SAMPLE.sessionId);
  });

  test('deletes the sample that it wrote', async () => {
    await health.deleteSample(await health.writeSample(SAMPLE));
    expect(mockHealthKit.deleteObjects).toHaveBeenCalledWith(SAMPLE_TYPE, { uuid: SAMPLE_UUID });
  });

  test('resolves the deletion of a sample that no longer exists', async () => {
    const error = new Error('Error Domain=com.apple.healthkit Code=11 "No data available"');
    mockHealthKit.deleteObjects.mockRejectedValue(error);
    await expect(health.deleteSample(SAMPLE_UUID)).resolves.toBeUndefined();
  });

  test('has nothing to delete for a sample id in a backup from Android', async () => {
    await health.deleteSample('2027-01-11T07:00:00.000Z/2027-01-11T07:05:00.000Z');
    expect(mockHealthKit.deleteObjects).not.toHaveBeenCalled();
  });

  test('rejects a deletion while the store is locked', async () => {
    const error = new Error('Error Domain=com.apple.healthkit Code=6 "Data is inaccessible"');
    mockHealthKit.deleteObjects.mockRejectedValue(error);
    await expect(health.deleteSample(SAMPLE_UUID)).rejects.toBe(error);
  });
}

function defineHealthConnectTests() {
  const WRITE_PERMISSION = { accessType: 'write', recordType: 'MindfulnessSession' };
  const INTERVAL = { startTime: '2027-01-11T07:00:00.000Z', endTime: '2027-01-11T07:05:00.000Z' };

  beforeEach(async () => {
    jest.clearAllMocks();
    await AsyncStorage.clear();
    support.isMindfulnessAvailable.mockResolvedValue(true);
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
  });

  test('reports a device without mindfulness records as unavailable', async () => {
    support.isMindfulnessAvailable.mockResolvedValue(false);
    expect(await health.getPermission()).toBe('unavailable');
  });

  test('does not prompt on a device without mindfulness records', async () => {
    support.isMindfulnessAvailable.mockResolvedValue(false);
    await health.requestPermission();
    expect(healthConnect.requestPermission).not.toHaveBeenCalled();
  });

  test('reads a permission that was never requested as undetermined', async () => {
    expect(await health.getPermission()).toBe('undetermined');
  });

  test('reads a refused permission as denied from then on', async () => {
    await health.requestPermission();
    expect(await health.getPermission()).toBe('denied');
  });

  test('reads the write permission as granted', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([WRITE_PERMISSION]);
    expect(await health.getPermission()).toBe('granted');
  });

  test('asks only to write mindfulness sessions', async () => {
    await health.requestPermission();
    expect(healthConnect.requestPermission).toHaveBeenCalledWith([WRITE_PERMISSION]);
  });

  test('initializes the client before a write', async () => {
    await health.writeSample(SAMPLE);
    const [initializeOrder] = healthConnect.initialize.mock.invocationCallOrder;
    const [insertOrder] = healthConnect.insertRecords.mock.invocationCallOrder;
    expect(initializeOrder).toBeLessThan(insertOrder);
  });

  test('writes a record with the session id as its client record id', async () => {
    await health.writeSample(SAMPLE);
    expect(healthConnect.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'MindfulnessSession',
        mindfulnessSessionType: 1,
        ...INTERVAL,
        metadata: { clientRecordId: SAMPLE.sessionId, recordingMethod: 1 },
      },
    ]);
  });

  test('deletes the interval of the record that it wrote', async () => {
    await health.deleteSample(await health.writeSample(SAMPLE));
    expect(healthConnect.deleteRecordsByTimeRange).toHaveBeenCalledWith('MindfulnessSession', {
      operator: 'between',
      ...INTERVAL,
    });
  });

  test('has nothing to delete for a sample id in a backup from iOS', async () => {
    await health.deleteSample(SAMPLE_UUID);
    expect(healthConnect.deleteRecordsByTimeRange).not.toHaveBeenCalled();
  });
}

describe(health.storeName, Platform.OS === 'ios' ? defineHealthKitTests : defineHealthConnectTests);
