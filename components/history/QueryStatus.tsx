import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useTheme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

/** Most reads finish sooner, and a spinner that shows for one frame is a flicker. */
const SPINNER_DELAY_MS = 400;

function DelayedSpinner(): ReactElement | null {
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  if (!isVisible) return null;
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      color={colors.accentIcon}
      size="large"
      style={styles.spinner}
    />
  );
}

interface QueryStatusProps {
  hasFailed: boolean;
  failureTitle: string;
  onRetry: () => void;
}

/** Shown in place of data that is still being read, or whose read failed. */
export function QueryStatus({ hasFailed, failureTitle, onRetry }: QueryStatusProps): ReactElement {
  useAnnouncement(hasFailed ? failureTitle : undefined);
  if (!hasFailed) return <DelayedSpinner />;
  return (
    <EmptyState
      mascotPose="seated"
      mascotSize={150}
      message="Nothing has been changed or deleted."
      title={failureTitle}
    >
      <Button label="Try again" onPress={onRetry} variant="secondary" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 96 },
});
