import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUIDED_COVERS } from '../../constants/artwork';
import type { CatalogMeditation } from '../../constants/guidedCatalog';
import { isMeditationLocked } from '../../domain/entitlements';
import { createGuidedPlan } from '../../domain/planFactories';
import { formatLength } from '../../domain/text';
import { useAppContext } from '../../hooks/useAppContext';
import { useIsPro } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import { startSession } from '../../stores/session/sessionActions';
import { AppText } from '../common/AppText';
import { Cover } from '../common/Cover';
import { FavoriteButton } from '../common/FavoriteButton';
import { appendLockLabel, ProBadge } from '../common/ProBadge';
import { Touchable } from '../common/Touchable';

export function MeditationRow({ meditation }: { meditation: CatalogMeditation }): ReactElement {
  const app = useAppContext();
  const colors = useColors();
  const isLocked = isMeditationLocked(meditation, useIsPro());
  const length = formatLength(meditation.durationSec);
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={meditation.subtitle}
        accessibilityLabel={appendLockLabel(`${meditation.title}, ${length}`, isLocked)}
        onPress={() => void startSession(app, createGuidedPlan(meditation))}
        style={styles.main}
      >
        <Cover artwork={GUIDED_COVERS[meditation.id]} size={76} />
        <View style={styles.texts}>
          <AppText variant="heading">{meditation.title}</AppText>
          <AppText color="textSecondary" variant="small">
            {meditation.subtitle}
          </AppText>
          <View style={styles.details}>
            <ClockIcon color={colors.textSecondary} size={14} weight="fill" />
            <AppText color="textSecondary" style={styles.length} variant="caption">
              {length}
            </AppText>
            {isLocked && <ProBadge />}
          </View>
        </View>
      </Touchable>
      <FavoriteButton name={meditation.title} targetId={meditation.id} targetType="guided" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', marginRight: -8, paddingVertical: 2 },
  main: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: 12 },
  texts: { flex: 1 },
  details: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: 4, minHeight: 24 },
  length: { marginRight: 6 },
});
