import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MascotPose } from '../../constants/artwork';
import { AppText } from './AppText';
import { Mascot } from './Mascot';

interface EmptyStateProps {
  mascotPose: MascotPose;
  mascotSize?: number;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The mascot with a message, for an empty list, a result or an error. */
export function EmptyState({
  mascotPose,
  mascotSize = 190,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Mascot pose={mascotPose} size={mascotSize} />
      <View style={styles.texts}>
        <AppText isCentered variant="sectionTitle">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered variant="small">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 16,
    justifyContent: 'center',
    paddingVertical: 20,
  },
  texts: { gap: 6, maxWidth: 290 },
});
