import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPro } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { openPaywall } from '../../stores/proStore';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Mascot } from '../common/Mascot';
import { Touchable } from '../common/Touchable';

const FREE_PLAN = { title: 'Free plan', subtitle: 'See what Pro adds' };
const PRO_PLAN = { title: 'Pro plan', subtitle: 'All features unlocked' };

/** Shows the user's plan, and opens the Paywall, which also lists what a Pro user has. */
export function PlanCard(): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const isPro = useIsPro();
  const { title, subtitle } = isPro ? PRO_PLAN : FREE_PLAN;

  return (
    <Touchable accessibilityLabel={`${title}, ${subtitle}`} onPress={() => openPaywall(app)}>
      <Card color="accentSurfaceStrong" style={styles.card}>
        <Mascot pose="inhale" size={60} />
        <View style={styles.texts}>
          <AppText variant="sectionTitle">{title}</AppText>
          <AppText variant="small">{subtitle}</AppText>
        </View>
        {isPro ? (
          <SealCheckIcon color={colors.accentText} size={26} weight="fill" />
        ) : (
          <CaretRightIcon color={colors.text} size={16} weight="bold" />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', gap: 14, paddingVertical: 8 },
  texts: { flex: 1 },
});
