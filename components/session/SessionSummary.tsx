import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ZoomIn } from 'react-native-reanimated';
import { getWholeMinutes, type Session } from '../../domain/session';
import { formatCount } from '../../domain/text';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { Mascot } from '../common/Mascot';

/** The top of Post-session: the cheering mascot, and what was practiced. */
export function SessionSummary({ session }: { session: Session }): ReactElement {
  const mascotSize = useIsShortScreen() ? 92 : 156;
  return (
    <View style={styles.summary}>
      <Animated.View entering={ZoomIn.duration(600).easing(Easing.ease)}>
        <Mascot pose="celebrate" size={mascotSize} />
      </Animated.View>
      <Heading isCentered style={styles.title} variant="title">
        {session.completed ? 'Nicely done' : 'Every minute counts'}
      </Heading>
      <AppText color="textSecondary" isCentered variant="small">
        {formatCount(getWholeMinutes(session.actualSec), 'minute')} · {session.title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: 4 },
  title: { marginTop: 8 },
});
