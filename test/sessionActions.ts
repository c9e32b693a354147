import { createSession } from './createSession';
import { adjustTo, openTab, press, startTimer } from './userActions';

/** Sessions on the two days before the harness's default date. */
export const TWO_DAY_STREAK = [
  createSession({ localDate: '2027-01-09' }),
  createSession({ localDate: '2027-01-10' }),
];

/** Runs a timer to its end, and stays on Post-session. */
export async function completeTimer(phone, durationMin) {
  await startTimer(durationMin);
  await phone.play(durationMin * 60, 30);
}

export async function startBoxBreathing(durationMin = 3) {
  await openTab('Breathe');
  await press(/^Box breathing,/);
  await adjustTo('Minutes', durationMin);
  await press('Start');
}

export async function selectSounds(...names) {
  await press(/^Sounds/);
  for (const name of names) await press(new RegExp(`^${name}`), 'switch');
}

export async function turnOnSetting(name) {
  await press('Settings');
  await press(name, 'switch');
  await press('Back');
}

export async function deleteFirstSession() {
  await openTab('History');
  await press(/^(Silent timer|Box breathing)/);
  await press('Delete session');
  await press('Delete');
}
