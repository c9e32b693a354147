import { act, cleanup, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, BackHandler } from 'react-native';
import { App } from '../App';
import { openDatabase } from '../db/database';
import { insertSessions } from '../db/sessionRepository';
import { writeSettings } from '../db/settingsRepository';
import { createListeners } from '../dev/fakes/listeners';
import { createFakeServices } from './fakes/createFakeServices';
import { createDatabaseFile } from './fakes/sqlJsConnection';
import { flushEffects } from './userActions';

/** A Monday morning. */
const DEFAULT_NOW = '2027-01-11T08:00:00Z';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function spyOnSystemEvents() {
  const appStateListeners = createListeners();
  const backHandlers = [];
  AppState.currentState = 'active';
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateListeners.add(listener) }));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  return { appStateListeners, backHandlers };
}

/**
 * Returns a phone with the app installed but not yet launched: every fake service by name, real
 * SQLite in `databaseFile`, and the things that can happen to a phone.
 */
export async function createPhone({
  now = DEFAULT_NOW,
  timeZone = 'Europe/London',
  isPro = false,
  sessions = [],
  settings = {},
  databaseBytes = undefined,
} = {}) {
  const databaseFile = await createDatabaseFile(databaseBytes);
  const services = createFakeServices({ databaseFile, nowMs: Date.parse(now), timeZone });
  const { audio, billing, clock, notifier } = services;
  const { appStateListeners, backHandlers } = spyOnSystemEvents();

  async function writeDatabase(operation) {
    await (await openDatabase(databaseFile.openConnection)).write(operation);
  }

  /** Runs something that happens outside the app, and lets the app react to it. */
  async function runEvent(event) {
    await act(async () => void event());
    await flushEffects();
  }

  let processServices;
  billing.isPro = isPro;
  if (!databaseBytes) {
    await writeDatabase(async (connection) => {
      await insertSessions(connection, sessions);
      await writeSettings(connection, { isPro, ...settings });
    });
  }

  const phone = {
    ...services,
    services,
    databaseFile,
    /** The number of React commits since launch. */
    commitCount: 0,
    writeDatabase,
    runEvent,
    getSessionRows: () => databaseFile.selectRows('SELECT * FROM sessions ORDER BY started_at'),

    /** Starts a new process, which an entry point marks by a new `Services` object. */
    async launch() {
      processServices = { ...services };
      await phone.createActivity();
    },

    /** Mounts the app in the running process, as Android does after it has destroyed the activity. */
    async createActivity() {
      render(
        <Profiler id="app" onRender={() => (phone.commitCount += 1)}>
          <App services={processServices} />
        </Profiler>,
      );
      await flushEffects();
    },

    /** Ends the process with no chance to clean up. */
    kill() {
      databaseFile.closeConnections();
      screen.unmount();
      jest.clearAllTimers();
      audio.getUnreleasedPlayers().forEach((player) => player.release());
    },

    async relaunch() {
      phone.kill();
      await phone.launch();
    },

    /** Plays audio for `durationSec`, with a status event every `stepSec` and no JavaScript timers. */
    async play(durationSec, stepSec = Math.max(0.25, durationSec / 40)) {
      for (let playedSec = 0; playedSec < durationSec - 1e-6; playedSec += stepSec) {
        const seconds = Math.min(stepSec, durationSec - playedSec);
        clock.nowMs += Math.round(seconds * 1000);
        await act(async () => audio.advance(seconds));
      }
      await flushEffects();
    },

    advanceTimers: (durationMs) => runEvent(() => jest.advanceTimersByTime(durationMs)),

    setTime: (isoText) =>
      runEvent(() => {
        clock.nowMs = Date.parse(isoText);
        notifier.deliverDueNotifications(clock.nowMs);
        clock.emitMinute();
      }),

    setAppState: (appState) =>
      runEvent(() => {
        AppState.currentState = appState;
        appStateListeners.emit(appState);
      }),

    pressBackButton: () => runEvent(() => [...backHandlers].reverse().some((handler) => handler())),
  };
  return phone;
}

/** Installs and launches the app; see `createPhone` for the options. */
export async function launchApp(options = {}) {
  const phone = await createPhone(options);
  await phone.launch();
  return phone;
}
