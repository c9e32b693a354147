import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Scene } from '../../constants/scenes';

/** A strip of sky that keeps the status bar legible when a scene scrolls away beneath it. */
export function StatusBarBackground({ scene }: { scene: Scene }): ReactElement {
  const height = useSafeAreaInsets().top;
  return <View style={[styles.background, { backgroundColor: scene.skyColors[0], height }]} />;
}

const styles = StyleSheet.create({
  background: { left: 0, position: 'absolute', right: 0, top: 0 },
});
