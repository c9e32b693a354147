import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { WaveformIcon } from 'phosphor-react-native/src/icons/Waveform';
import { WindIcon } from 'phosphor-react-native/src/icons/Wind';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUIDED_MEDITATIONS } from '../../constants/guidedCatalog';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';

const BENEFITS = [
  {
    BenefitIcon: HeadphonesIcon,
    weight: 'fill',
    text: `All ${GUIDED_MEDITATIONS.length} guided meditations`,
  },
  { BenefitIcon: MicrophoneIcon, weight: 'fill', text: 'A voice that guides your breath' },
  { BenefitIcon: WaveformIcon, weight: 'bold', text: 'Mix two sounds' },
  { BenefitIcon: WindIcon, weight: 'fill', text: 'Your own breathing patterns' },
  { BenefitIcon: BellRingingIcon, weight: 'fill', text: 'Interval bells' },
] as const;

export function ProBenefits(): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ BenefitIcon, weight, text }) => (
        <View key={text} style={styles.benefit}>
          <View style={[styles.icon, { backgroundColor: colors.accentSurface }]}>
            <BenefitIcon color={colors.accentText} size={17} weight={weight} />
          </View>
          <AppText style={styles.text}>{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8, paddingBottom: 4 },
  benefit: { alignItems: 'center', flexDirection: 'row', gap: 12 },
  icon: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    height: 30,
    justifyContent: 'center',
    width: 30,
  },
  text: { flex: 1 },
});
