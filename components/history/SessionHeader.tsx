import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFullDate } from '../../domain/historyLabels';
import type { Session } from '../../domain/session';
import { formatTimeOfDay } from '../../domain/text';
import { useCalendarStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { SessionCover } from '../session/SessionCover';

export function SessionHeader({ session }: { session: Session }): ReactElement {
  const today = useCalendarStore((calendar) => calendar.today);
  const uses24HourClock = useCalendarStore((calendar) => calendar.uses24HourClock);
  return (
    <View style={styles.header}>
      <SessionCover session={session} size={96} />
      <View style={styles.texts}>
        <Heading isCentered variant="title">
          {session.title}
        </Heading>
        <AppText color="textSecondary" isCentered variant="small">
          {formatFullDate(session.localDate, today)} ·{' '}
          {formatTimeOfDay(session.localTime, uses24HourClock)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 10, paddingBottom: 6 },
  texts: { alignSelf: 'stretch' },
});
