import type { Icon } from 'phosphor-react-native';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { formatSoundNames } from '../../constants/soundCatalog';
import type { Session } from '../../domain/session';
import { describeHealthState, formatLength, SOURCE_NAMES } from '../../domain/sessionLabels';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface FactRowProps {
  icon: Icon;
  label: string;
  value: string;
}

function FactRow({ icon: FactIcon, label, value }: FactRowProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <FactIcon color={colors.accentIcon} size={20} weight="fill" />
      <View style={styles.texts}>
        <AppText color="textSecondary" style={styles.text} variant="small">
          {label}
        </AppText>
        <AppText style={styles.text} variant="smallStrong">
          {value}
        </AppText>
      </View>
    </View>
  );
}

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { storeName } = useAppContext().services.health;
  const healthOn = useSettingsStore((settings) => settings.healthOn);
  const outcome = session.completed ? 'Completed' : 'Ended early';
  return (
    <Card hasRows>
      <FactRow icon={TimerIcon} label="Practiced" value={formatLength(session.actualSec)} />
      <FactRow
        icon={FlagIcon}
        label="Planned"
        value={`${formatLength(session.plannedSec)} · ${outcome}`}
      />
      <FactRow icon={SpeakerHighIcon} label="Sounds" value={formatSoundNames(session.soundIds)} />
      <FactRow icon={DeviceMobileIcon} label="Source" value={SOURCE_NAMES[session.source]} />
      <FactRow
        icon={HeartbeatIcon}
        label={storeName}
        value={describeHealthState(session, healthOn)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  texts: {
    columnGap: 12,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});
