import { useNavigation } from '@react-navigation/native';
import type { Icon } from 'phosphor-react-native';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { WatchIcon } from 'phosphor-react-native/src/icons/Watch';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistorySession } from '../../domain/history';
import { describePractice } from '../../domain/historyLabels';
import { getWholeMinutes, type SessionSource } from '../../domain/session';
import { SOURCE_NAMES } from '../../domain/sessionLabels';
import { formatNumber, formatTimeOfDay } from '../../domain/text';
import { useCalendarStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { MoodFace } from '../journal/MoodFace';
import { SessionCover } from '../session/SessionCover';

const SOURCE_MARKS: Partial<Record<SessionSource, { icon: Icon; label: string }>> = {
  watch: { icon: WatchIcon, label: SOURCE_NAMES.watch },
  import: { icon: DownloadSimpleIcon, label: SOURCE_NAMES.import },
};

export const SessionRow = memo(function SessionRow({
  session,
}: {
  session: HistorySession;
}): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const uses24HourClock = useCalendarStore((calendar) => calendar.uses24HourClock);
  const time = formatTimeOfDay(session.localTime, uses24HourClock);
  const minutes = getWholeMinutes(session.actualSec);
  const mark = SOURCE_MARKS[session.source];
  const labelParts = [session.title, time, describePractice(minutes, session.mood), mark?.label];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={styles.row}
      testID="history.session"
    >
      <SessionCover session={session} size={48} />
      <View style={styles.texts}>
        <AppText numberOfLines={2} variant="bodyStrong">
          {session.title}
        </AppText>
        <View style={styles.facts}>
          <AppText color="textSecondary" style={styles.time} variant="small">
            {time} · {formatNumber(minutes)} min
          </AppText>
          {mark && (
            <View style={styles.mark}>
              <mark.icon color={colors.textSecondary} size={14} weight="fill" />
              <AppText color="textSecondary" variant="small">
                {mark.label}
              </AppText>
            </View>
          )}
        </View>
      </View>
      {session.mood !== null && <MoodFace mood={session.mood} size={36} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 12, paddingVertical: 6 },
  texts: { flex: 1 },
  facts: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
  time: { flexShrink: 1 },
  mark: { alignItems: 'center', flexDirection: 'row', gap: 3 },
});
