import { screen } from '@testing-library/react-native';
import { getNarration } from '../../constants/narrations';
import { SOUND_GAINS_DB } from '../../constants/soundCatalog';
import { createPhone, launchApp } from '../appHarness';
import { selectSounds } from '../sessionActions';
import { adjustTo, endSession, openTab, press, startTimer } from '../userActions';

const RAIN_GAIN = 10 ** (SOUND_GAINS_DB.rain / 20);

async function launchWithSelection(selection, options = {}) {
  const phone = await createPhone(options);
  phone.keyValueStorage.items.set(
    'soundSelection',
    typeof selection === 'string' ? selection : JSON.stringify(selection),
  );
  await phone.launch();
  return phone;
}

const getSavedSoundIds = (phone) =>
  JSON.parse(phone.keyValueStorage.items.get('soundSelection')).soundIds;

test('fades in to a saved volume of 0.2 and is never louder', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'], volumes: { rain: 0.2 } });
  await startTimer(10);
  const [rain] = phone.audio.getPlayingSounds();
  expect(rain.peakVolume).toBe(0);
  await phone.play(70, 0.5);
  expect([rain.volume, rain.peakVolume]).toEqual([0.2 * RAIN_GAIN, 0.2 * RAIN_GAIN]);
});

test('fades out over the tail', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'], volumes: { rain: 1 } });
  await startTimer(1);
  await phone.play(62, 1);
  expect(phone.audio.getPlayingSounds()[0].volume).toBeCloseTo(0.25 * RAIN_GAIN);
});

test('fades out and stops when the session is ended early', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'] });
  await startTimer(10);
  await phone.play(10);
  await endSession();
  await phone.play(1);
  expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
});

test('stays silent on Resume when no sound was chosen while paused', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'] });
  await startTimer(10);
  await press('Pause');
  await selectSounds('Rain');
  await press('Done');
  await press('Resume');
  await phone.play(1);
  expect(phone.audio.getPlayingSoundIds()).toEqual([]);
});

test('plays a sound once when it is turned on during a session', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await selectSounds('Ocean');
  expect(phone.audio.getPlayingSoundIds()).toEqual(['ocean']);
});

test('previews nothing over a phone call', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'] });
  await startTimer(10);
  await press('Sounds');
  await phone.runEvent(phone.audio.beginInterruption);
  expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
});

test('stops the preview when the sheet closes', async () => {
  const phone = await launchApp();
  await selectSounds('Rain');
  await phone.play(3);
  await press('Done');
  await phone.play(1);
  expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
});

test('applies a volume change to the preview', async () => {
  const phone = await launchApp();
  await selectSounds('Rain');
  await phone.play(3);
  await adjustTo('Rain volume', 10);
  expect(phone.audio.getPlayingSounds()[0].volume).toBeCloseTo(0.5 * RAIN_GAIN);
});

test('tells a Pro user to turn a sound off before adding a third', async () => {
  const phone = await launchApp({ isPro: true });
  await selectSounds('Rain', 'Ocean', 'Wind');
  expect(screen.getByText(/Turn one off first/)).toBeOnTheScreen();
  expect(getSavedSoundIds(phone)).toEqual(['rain', 'ocean']);
});

test('remembers "no sound"', async () => {
  const phone = await launchWithSelection({ soundIds: ['rain'] });
  await selectSounds('Rain');
  expect(getSavedSoundIds(phone)).toEqual([]);
});

test.each([
  ['is corrupt', '{"soundIds":["ra', []],
  ['names a removed sound', { soundIds: ['train', 'rain'] }, ['rain']],
])(
  'runs a session when the stored selection %s',
  async (_description, selection, expectedSoundIds) => {
    const phone = await launchWithSelection(selection);
    await startTimer(10);
    expect([phone.audio.getTrackPlayer().state, phone.audio.getPlayingSoundIds()]).toEqual([
      'playing',
      expectedSoundIds,
    ]);
  },
);

test('plays the sound of a preset and leaves the saved selection alone', async () => {
  const phone = await launchWithSelection({ soundIds: ['campfire'] });
  await press(/^Stress relief/);
  expect([phone.audio.getPlayingSoundIds(), getSavedSoundIds(phone)]).toEqual([
    ['ocean'],
    ['campfire'],
  ]);
});

test('drops a mix to its first sound after a lapse', async () => {
  const phone = await launchWithSelection({ soundIds: ['ocean', 'rain'] }, { isPro: true });
  await phone.runEvent(() => phone.billing.changeStatus(false));
  await startTimer(10);
  expect(phone.audio.getPlayingSoundIds()).toEqual(['ocean']);
});

test('finishes a running mix as it started after a lapse', async () => {
  const phone = await launchWithSelection({ soundIds: ['ocean', 'rain'] }, { isPro: true });
  await startTimer(10);
  await phone.runEvent(() => phone.billing.changeStatus(false));
  await press('Pause');
  await press('Resume');
  expect(phone.audio.getPlayingSoundIds()).toEqual(['ocean', 'rain']);
});

test('plays a meditation over the chosen sound, with its spoken line as the caption', async () => {
  const caption = getNarration('body-relaxation').captions[3];
  const phone = await launchWithSelection({ soundIds: ['river'] });
  await openTab('Guided');
  await press('Body relaxation, 10 min');
  await phone.play(caption.startSec + 0.1);
  expect(screen.getByTestId('player.message')).toHaveTextContent(caption.text);
  expect(phone.audio.getUnreleasedPlayers().map((player) => player.name)).toEqual([
    'body-relaxation',
    'river',
  ]);
});

test.each([
  ['the app goes to the background', (phone) => phone.setAppState('background')],
  ['the headphones are unplugged', (phone) => phone.runEvent(phone.audioFocus.emitBecomingNoisy)],
])('stops the preview when %s', async (_description, runEvent) => {
  const phone = await launchApp();
  await selectSounds('Rain');
  await runEvent(phone);
  await phone.play(1);
  expect(phone.audio.getUnreleasedPlayers()).toEqual([]);
});

test('closes the sheet of the player with the back button, also after the Paywall', async () => {
  const phone = await launchApp();
  await startTimer(10);
  await selectSounds('Rain', 'Ocean');
  await press('Close');
  await phone.pressBackButton();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
});
