import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Heading } from '../../components/common/Heading';
import { TabScreen } from '../../components/common/TabScreen';
import { GuidedBanner } from '../../components/guided/GuidedBanner';
import { MeditationRow } from '../../components/guided/MeditationRow';
import { GUIDED_MEDITATIONS } from '../../constants/guidedCatalog';

export function GuidedTab(): ReactElement {
  return (
    <TabScreen subtitle="Let a gentle voice lead the way." title="Guided">
      <GuidedBanner />
      <Heading style={styles.heading}>All meditations</Heading>
      {GUIDED_MEDITATIONS.map((meditation) => (
        <MeditationRow key={meditation.id} meditation={meditation} />
      ))}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 6 },
});
