import payloadFixture from './fixtures/watch-session.json';

/** Returns the pinned watch payload as a message: 3 minutes of box breathing, `daysEarlier` than 11 January 2027. */
export function createWatchMessage(daysEarlier = 0) {
  const id = payloadFixture.id.replace(/^./, String(daysEarlier));
  const startedAt = payloadFixture.startedAt - daysEarlier * 86_400_000;
  const localDate = new Date(startedAt).toISOString().slice(0, 10);
  return { id, payload: JSON.stringify({ ...payloadFixture, id, startedAt, localDate }) };
}
