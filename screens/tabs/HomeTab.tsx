import { useIsFocused, useNavigation } from '@react-navigation/native';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Heading } from '../../components/common/Heading';
import { ContinueCard } from '../../components/home/ContinueCard';
import { HomeScene } from '../../components/home/HomeScene';
import { QuickStartRow } from '../../components/home/QuickStartRow';
import { StatusBarBackground } from '../../components/scene/StatusBarBackground';
import { MilestoneBanner } from '../../components/session/MilestoneBanner';
import { SoundsSheet } from '../../components/sounds/SoundsSheet';
import { RADIUS, SPACING } from '../../constants/layout';
import { useScene } from '../../hooks/useScene';
import { useColors } from '../../hooks/useTheme';

/** Celebrates a milestone that arrived without Post-session: from the watch, or a recovered session. */
function HomeMilestoneBanner(): ReactElement | null {
  return useIsFocused() ? <MilestoneBanner hasDismissButton /> : null;
}

export function HomeTab(): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const scene = useScene();
  const [isSoundsSheetOpen, setIsSoundsSheetOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { backgroundColor: scene.groundColor }]}
        showsVerticalScrollIndicator={false}
      >
        <HomeScene />
        <View style={[styles.panel, { backgroundColor: colors.background }]}>
          <HomeMilestoneBanner />
          <View style={styles.buttons}>
            <Button
              icon={TimerIcon}
              label="Set a timer"
              onPress={() => navigation.navigate('TimerSetup')}
              style={styles.timerButton}
            />
            <Button
              icon={WaveformIcon}
              iconWeight="bold"
              label="Sounds"
              onPress={() => setIsSoundsSheetOpen(true)}
              style={styles.soundsButton}
              variant="secondary"
            />
          </View>
          <ContinueCard />
          <Heading>Quick start</Heading>
          <QuickStartRow />
        </View>
      </ScrollView>
      <StatusBarBackground scene={scene} />
      {isSoundsSheetOpen && <SoundsSheet onClose={() => setIsSoundsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    gap: SPACING.betweenCards,
    padding: SPACING.screen,
    paddingBottom: SPACING.betweenCards,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  timerButton: { flexGrow: 12 },
  soundsButton: { flexGrow: 1 },
});
