import { getLocalDateTime } from '../../domain/zonedTime';
import type { WatchMessage } from '../../services/watchLink';
import type { DevServices } from '../createDevServices';

export interface PanelAction {
  label: string;
  isSelected?: boolean;
  run: () => unknown;
}

export interface PanelSection {
  title: string;
  /** What the fake has received. */
  report?: string;
  actions: PanelAction[];
}

const HOUR_MS = 3_600_000;
const WATCH_SESSION_SEC = 192;

/** Returns one action for each value that the fake's `property` can be set to. */
function createChoices<Fake, Property extends keyof Fake>(
  fake: Fake,
  property: Property,
  values: Fake[Property][],
): PanelAction[] {
  return values.map((value) => ({
    label: `${String(property)}: ${String(value)}`,
    isSelected: fake[property] === value,
    run: () => (fake[property] = value),
  }));
}

function createWatchMessage({ clock, device }: DevServices): WatchMessage {
  const id = device.createUuid();
  const startedAt = clock.getNow() - WATCH_SESSION_SEC * 1000;
  const payload = {
    version: 1,
    id,
    kind: 'breath',
    patternId: 'box',
    patternName: 'Box breathing',
    startedAt,
    ...getLocalDateTime(startedAt, clock.getTimeZone()),
    plannedSec: WATCH_SESSION_SEC,
    actualSec: WATCH_SESSION_SEC,
    healthSynced: true,
  };
  return { id, payload: JSON.stringify(payload) };
}

export function getPanelSections(services: DevServices): PanelSection[] {
  const { audio, billing, clock, health, links, notifier, watchLink, widgetBridge } = services;
  const formatInstant = (instantMs: number): string =>
    Object.values(getLocalDateTime(instantMs, clock.getTimeZone())).join(' ');
  const nextReminder = notifier.scheduled[0];
  const widgetCall = widgetBridge.calls.at(-1);
  return [
    {
      title: 'Session',
      report: `${audio.getPlayerCount()} players`,
      actions: [
        ...[10, 50, 300].map((offsetSec) => ({
          label: `Skip ${offsetSec} s`,
          run: () => audio.skipAhead(offsetSec),
        })),
        { label: 'Interrupt audio', run: audio.interruptPlayback },
      ],
    },
    {
      title: 'Clock',
      report: formatInstant(clock.getNow()),
      actions: [-24, -1, 1, 24].map((hours) => ({
        label: `${hours > 0 ? '+' : ''}${hours} h`,
        run: () => clock.shiftTime(hours * HOUR_MS),
      })),
    },
    {
      title: 'Store',
      actions: [
        { label: 'Grant Pro', isSelected: billing.isPro, run: () => billing.changeStatus(true) },
        { label: 'Lapse', isSelected: !billing.isPro, run: () => billing.changeStatus(false) },
        ...createChoices(billing, 'connection', ['online', 'unreachable', 'timeout']),
        ...createChoices(billing, 'purchaseOutcome', [
          'purchased',
          'pending',
          'cancelled',
          'refused',
        ]),
      ],
    },
    {
      title: 'Notifications',
      report: `${notifier.scheduled.length} scheduled${nextReminder ? `, next ${formatInstant(nextReminder.instantMs)}` : ''}. Delivered: ${notifier.delivered.map(({ title }) => title).join(', ') || 'none'}`,
      actions: createChoices(notifier, 'permission', ['undetermined', 'granted', 'denied']),
    },
    {
      title: 'Health',
      report: `${health.samplesById.size} samples`,
      actions: [
        ...createChoices(health, 'permission', [
          'undetermined',
          'granted',
          'denied',
          'unavailable',
        ]),
        ...createChoices(health, 'isFailing', [false, true]),
      ],
    },
    {
      title: 'Database',
      actions: createChoices(services.databaseFaults, 'isFailing', [false, true]),
    },
    {
      title: 'Watch',
      report: `${watchLink.outbox.length} unacknowledged, ${watchLink.sampleDeletionRequests.length} deletion requests`,
      actions: [
        { label: 'Send session', run: () => watchLink.sendFromWatch(createWatchMessage(services)) },
        {
          label: 'Send malformed',
          run: () => watchLink.sendFromWatch({ id: 'malformed', payload: '{' }),
        },
        {
          label: 'Reachable',
          isSelected: watchLink.isReachable,
          run: () => watchLink.setReachable(!watchLink.isReachable),
        },
      ],
    },
    {
      title: 'Widget and shortcuts',
      report: widgetCall
        ? `Widget: ${widgetCall.minutes} min on ${widgetCall.localDate}`
        : undefined,
      actions: ['meditation', 'morning', 'guided'].map((name) => ({
        label: `start/${name}`,
        run: () => links.openLink(`stillspring://start/${name}`),
      })),
    },
  ];
}
