import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import type { TimeOfDay } from '../../domain/timeOfDay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScene } from '../../hooks/useScene';
import { useCalendarStore } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Heading } from '../common/Heading';
import { Touchable } from '../common/Touchable';
import { getLayerStyle, MASCOT_RECT, useSceneScale } from '../scene/sceneGeometry';
import { SpringScene } from '../scene/SpringScene';
import { HomeHeader } from './HomeHeader';

const GREETINGS: Record<TimeOfDay, { title: string; subtitle: string }> = {
  morning: { title: 'Good morning', subtitle: 'The water is warm. Take a moment.' },
  day: { title: 'Good afternoon', subtitle: 'There is room for a pause.' },
  evening: { title: 'Good evening', subtitle: 'Come in and slow down.' },
  night: { title: 'Good night', subtitle: 'Let the day settle.' },
};

const MASCOT_REMARKS = [
  'Let your shoulders drop.',
  'One slow breath is a start.',
  'Nowhere else to be.',
  'Unclench your jaw. Better?',
];
const REMARK_VISIBILITY_MS = 3500;

/** The top of Home: the spring, a greeting, and a mascot that answers a tap. */
export function HomeScene(): ReactElement {
  const insets = useSafeAreaInsets();
  const scene = useScene();
  const scale = useSceneScale();
  const greeting = GREETINGS[useCalendarStore((calendar) => calendar.timeOfDay)];
  const [tap, setTap] = useState({ count: 0, isRecent: false });
  const remark = tap.isRecent ? MASCOT_REMARKS[(tap.count - 1) % MASCOT_REMARKS.length] : undefined;
  useAnnouncement(remark);

  useEffect(() => {
    if (!tap.isRecent) return;
    const timer = setTimeout(() => setTap({ ...tap, isRecent: false }), REMARK_VISIBILITY_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <SpringScene
      isMascotHappy={tap.isRecent}
      scene={scene}
      style={[styles.scene, { paddingTop: insets.top }]}
    >
      <HomeHeader overlay={scene.overlay} />
      <View style={styles.greeting}>
        <Heading isCentered style={{ color: scene.overlay.text }} variant="title">
          {greeting.title}
        </Heading>
        <AppText isCentered style={{ color: scene.overlay.textSecondary }} variant="small">
          {remark ?? greeting.subtitle}
        </AppText>
      </View>
      <Touchable
        accessibilityLabel="Greet the capybara"
        onPress={() => setTap({ count: tap.count + 1, isRecent: true })}
        style={getLayerStyle(MASCOT_RECT, scale)}
      />
    </SpringScene>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  greeting: { paddingBottom: 22, paddingHorizontal: SPACING.screen, paddingTop: 10 },
});
