import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import type { LaunchFailure } from '../../stores/createAppContext';

const ERROR_TEXTS: Record<LaunchFailure | 'renderError', { title: string; message: string }> = {
  unreadable: {
    title: 'Your history couldn’t be opened',
    message:
      'Nothing has been deleted. Check that your phone has free space, restart it, and try again.',
  },
  newerVersion: {
    title: 'Please update Stillspring',
    message:
      'Your history was saved by a newer version of the app. Nothing has been changed, and it will open again after you update.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Your saved sessions and reflections are safe. Let’s start again from Home.',
  },
};

export function ErrorScreen({
  failure,
  onRetry,
}: {
  failure: keyof typeof ERROR_TEXTS;
  onRetry: () => void;
}): ReactElement {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState mascotPose="seated" {...ERROR_TEXTS[failure]} />
    </Screen>
  );
}
