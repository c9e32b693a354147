import { screen } from '@testing-library/react-native';
import { launchApp } from '../appHarness';
import { selectSounds } from '../sessionActions';
import { openTab, press, typeText } from '../userActions';

test('check 5: "New pattern" opens the Paywall for a free user', async () => {
  await launchApp();
  await openTab('Breathe');
  await press('New pattern, needs Pro');
  expect(screen.getByRole('header', { name: 'Stillspring Pro' })).toBeVisible();
});

test('check 6: an inhale of 0 disables Save and is explained', async () => {
  await launchApp({ isPro: true });
  await openTab('Breathe');
  await press('New pattern');
  await typeText('Name', 'Evening');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

  await typeText('Inhale in seconds', '0');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Inhale must be at least 1 second.')).toBeVisible();
});

test('check 7: rain and ocean are still selected after a force-quit', async () => {
  const phone = await launchApp({ isPro: true });
  await selectSounds('Rain', 'Ocean');
  await phone.relaunch();
  await press('Sounds');
  expect(
    screen
      .getAllByRole('switch', { checked: true })
      .map((control) => control.props.accessibilityLabel),
  ).toEqual(['Rain', 'Ocean']);
});

test('check 8: a second sound opens the Paywall for a free user, and the first keeps playing', async () => {
  const phone = await launchApp();
  await selectSounds('Rain', 'Ocean');
  await phone.play(5);
  expect(screen.getByRole('header', { name: 'Stillspring Pro' })).toBeVisible();
  expect(phone.audio.getPlayingSoundIds()).toEqual(['rain']);
});

test('check 12: a hearted meditation appears in Favorites and leaves when the heart is removed', async () => {
  await launchApp();
  await openTab('Guided');
  await press('Add Gratitude to favorites');
  await openTab('Favorites');
  expect(screen.getByRole('button', { name: /^Gratitude, 7 min/ })).toBeVisible();

  await press('Remove Gratitude from favorites');
  expect(screen.queryByRole('button', { name: /^Gratitude, 7 min/ })).toBeNull();
  expect(
    screen.getByText('Tap the heart on a meditation or pattern to keep it here.'),
  ).toBeVisible();
});
