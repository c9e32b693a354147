import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NewPatternRow } from '../../components/breath/NewPatternRow';
import { PatternRow } from '../../components/breath/PatternRow';
import { Heading } from '../../components/common/Heading';
import { Mascot } from '../../components/common/Mascot';
import { TabScreen } from '../../components/common/TabScreen';
import { BUILT_IN_PATTERNS } from '../../constants/patternCatalog';
import { usePatternStore } from '../../hooks/useStores';

export function BreatheTab(): ReactElement {
  const customPatterns = usePatternStore((state) => state.customPatterns);
  return (
    <TabScreen
      accessory={<Mascot pose="exhale" size={72} />}
      subtitle="Pick a rhythm and follow the circle."
      title="Breathe"
    >
      {BUILT_IN_PATTERNS.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
      <Heading style={styles.heading}>Your patterns</Heading>
      {customPatterns.map((pattern) => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
      <NewPatternRow />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 10 },
});
