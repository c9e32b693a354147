import type { Icon, IconWeight } from 'phosphor-react-native';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '../../constants/layout';
import type { OverlayColors } from '../../constants/scenes';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsShortScreen } from '../../hooks/useScreenSize';
import { useSessionStore } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { pauseSession, resumeSession } from '../../stores/session/sessionActions';
import { isSessionPaused } from '../../stores/session/sessionStore';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const PRIMARY_SIZE = 76;
const SECONDARY_SIZE = 56;

interface ControlProps {
  icon: Icon;
  iconWeight?: IconWeight;
  label: string;
  overlay: OverlayColors;
  isPrimary?: boolean;
  onPress: () => void;
}

function Control({
  icon: ControlIcon,
  iconWeight = 'fill',
  label,
  overlay,
  isPrimary,
  onPress,
}: ControlProps): ReactElement {
  const colors = useColors();
  const size = isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.control}>
      <View style={styles.circleSlot}>
        <View
          style={[
            styles.circle,
            {
              backgroundColor: isPrimary ? colors.accent : overlay.playerControl,
              height: size,
              width: size,
            },
          ]}
        >
          <ControlIcon
            color={isPrimary ? colors.onAccent : overlay.text}
            size={isPrimary ? 30 : 22}
            weight={iconWeight}
          />
        </View>
      </View>
      <AppText maxFontSizeMultiplier={1.5} style={{ color: overlay.text }} variant="captionStrong">
        {label}
      </AppText>
    </Touchable>
  );
}

export interface PlayerActions {
  onOpenSounds: () => void;
  onEnd: () => void;
}

export function PlayerControls({
  overlay,
  onOpenSounds,
  onEnd,
}: PlayerActions & { overlay: OverlayColors }): ReactElement {
  const app = useAppContext();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const isPaused = useSessionStore(isSessionPaused);
  return (
    <View
      style={[
        styles.controls,
        { paddingBottom: insets.bottom + 10, paddingTop: isShortScreen ? 4 : 36 },
      ]}
    >
      <Control
        icon={WaveformIcon}
        iconWeight="bold"
        label="Sounds"
        onPress={onOpenSounds}
        overlay={overlay}
      />
      <Control
        icon={isPaused ? PlayIcon : PauseIcon}
        isPrimary
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => (isPaused ? void resumeSession(app) : pauseSession(app))}
        overlay={overlay}
      />
      <Control icon={StopIcon} label="End" onPress={onEnd} overlay={overlay} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: 18, justifyContent: 'center' },
  control: { alignItems: 'center', gap: 6, width: PRIMARY_SIZE + 8 },
  circleSlot: { height: PRIMARY_SIZE, justifyContent: 'center' },
  circle: { alignItems: 'center', borderRadius: RADIUS.pill, justifyContent: 'center' },
});
