import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { findGuidedMeditation } from '../../constants/guidedCatalog';
import { createFakeBilling } from '../../dev/fakes/billing';
import { createFakeHealth } from '../../dev/fakes/health';
import { createFakeLinks } from '../../dev/fakes/links';
import { createListeners } from '../../dev/fakes/listeners';
import { createFakeWatchLink } from '../../dev/fakes/watchLink';
import { createFakeWidgetBridge } from '../../dev/fakes/widgetBridge';
import {
  BYTES_PER_SAMPLE,
  SAMPLE_RATE_HZ,
  WAV_HEADER_BYTE_LENGTH,
} from '../../domain/sessionTrack';
import { createDevice } from '../../services/phone/device';
import { createFakeAudio } from './audio';
import { createFakeNotifier } from './notifier';
import { createFakeTrackStorage } from './trackStorage';

const NARRATION_TAIL_SEC = 8;
const LOOP_SEC = 64;

function createFakeClock(nowMs, timeZone) {
  const listeners = createListeners();
  const clock = {
    nowMs,
    timeZone,
    calendarPreferences: { firstWeekday: 1, uses24HourClock: false },
    emitMinute: listeners.emit,
    getNow: () => clock.nowMs,
    getMonotonicNow: () => clock.nowMs,
    getTimeZone: () => clock.timeZone,
    getCalendarPreferences: () => clock.calendarPreferences,
    addMinuteListener: listeners.add,
  };
  return clock;
}

function createFakeDevice() {
  const device = {
    appVersion: '1.0.0',
    isKeptAwake: false,
    phaseVibrations: [],
    createUuid: () => randomUUID(),
    openSystemSettings: jest.fn(),
    setKeepAwake: (isOn) => void (device.isKeptAwake = isOn),
    vibrateForPhase: (phase) => void device.phaseVibrations.push(phase),
    vibrateForSelection: () => {},
    hideSplashScreen: jest.fn(),
    addBackButtonListener: createDevice().addBackButtonListener,
  };
  return device;
}

function createFakeDocuments() {
  const documents = {
    /** The `{ name, text, byteLength? }` that the user picks next, or `null` to cancel. */
    nextPick: null,
    /** The shared documents that are still in the cache. */
    shared: [],
    async pickDocument() {
      if (!documents.nextPick) return null;
      const { name, text, byteLength = Buffer.byteLength(text) } = documents.nextPick;
      return { name, byteLength, readText: async () => text };
    },
    shareDocument: async (document) => void documents.shared.push(document),
    deleteCachedDocuments: async () => void (documents.shared = []),
  };
  return documents;
}

function createFakeKeyValueStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeAudioFocus() {
  const listeners = createListeners();
  return {
    emitBecomingNoisy: listeners.emit,
    requestFocus: jest.fn(),
    abandonFocus: jest.fn(),
    addBecomingNoisyListener: listeners.add,
  };
}

export function createFakeServices({ databaseFile, nowMs, timeZone }) {
  const trackStorage = createFakeTrackStorage();

  function getDurationSec(source) {
    const track = trackStorage.filesByUri.get(source);
    if (track)
      return (track.byteLength - WAV_HEADER_BYTE_LENGTH) / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ;
    const meditation = findGuidedMeditation(path.parse(source).name);
    return meditation ? meditation.durationSec + NARRATION_TAIL_SEC : LOOP_SEC;
  }

  return {
    audio: createFakeAudio(getDurationSec),
    audioFocus: createFakeAudioFocus(),
    billing: createFakeBilling(),
    clock: createFakeClock(nowMs, timeZone),
    device: createFakeDevice(),
    documents: createFakeDocuments(),
    health: createFakeHealth(),
    keyValueStorage: createFakeKeyValueStorage(),
    links: createFakeLinks(),
    notifier: createFakeNotifier(),
    openSqlConnection: () => databaseFile.openConnection(),
    trackStorage,
    watchLink: createFakeWatchLink(),
    widgetBridge: createFakeWidgetBridge(),
  };
}
