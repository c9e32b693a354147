import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { HeartbeatIcon } from 'phosphor-react-native/src/icons/Heartbeat';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactElement } from 'react';

import { formatSoundNames } from '../../constants/soundCatalog';
import type { Session } from '../../domain/session';
import {
  describeHealthState,
  formatMinutesAndSeconds,
  SOURCE_NAMES,
} from '../../domain/sessionLabels';
import { useAppContext } from '../../hooks/useAppContext';
import { useSettingsStore } from '../../hooks/useStores';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { storeName } = useAppContext().services.health;
  const healthOn = useSettingsStore((settings) => settings.healthOn);
  const outcome = session.completed ? 'Completed' : 'Ended early';
  return (
    <Card hasRows>
      <LabeledValue
        icon={TimerIcon}
        label="Practiced"
        value={formatMinutesAndSeconds(session.actualSec)}
      />
      <LabeledValue
        icon={FlagIcon}
        label="Planned"
        value={`${formatMinutesAndSeconds(session.plannedSec)} · ${outcome}`}
      />
      <LabeledValue
        icon={SpeakerHighIcon}
        label="Sounds"
        value={formatSoundNames(session.soundIds)}
      />
      <LabeledValue icon={DeviceMobileIcon} label="Source" value={SOURCE_NAMES[session.source]} />
      <LabeledValue
        icon={HeartbeatIcon}
        label={storeName}
        value={describeHealthState(session, healthOn)}
      />
    </Card>
  );
}
