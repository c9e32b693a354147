import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findBuiltInPattern } from '../../constants/patternCatalog';
import { formatTiming, type BreathPattern } from '../../domain/breathPattern';
import { useIsNarrowScreen } from '../../hooks/useScreenSize';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FavoriteButton } from '../common/FavoriteButton';
import { Touchable } from '../common/Touchable';
import { BreathSetupSheet } from './BreathSetupSheet';
import { PatternCover } from './PatternCover';

/** A pattern in a list. A tap opens its setup sheet. */
export function PatternRow({ pattern }: { pattern: BreathPattern }): ReactElement {
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const coverSize = useIsNarrowScreen() ? 52 : 68;
  const subtitle = findBuiltInPattern(pattern.id)?.subtitle;
  return (
    <Card style={styles.row}>
      <Touchable
        accessibilityLabel={`${pattern.name}, ${formatTiming(pattern)}`}
        onPress={() => setIsSetupOpen(true)}
        style={styles.main}
      >
        <PatternCover patternId={pattern.id} size={coverSize} timing={pattern} />
        <View style={styles.texts}>
          <AppText variant="heading">{pattern.name}</AppText>
          {subtitle !== undefined && (
            <AppText color="textSecondary" variant="small">
              {subtitle}
            </AppText>
          )}
          <AppText color="accentText" variant="captionStrong">
            {formatTiming(pattern)}
          </AppText>
        </View>
      </Touchable>
      <FavoriteButton name={pattern.name} targetId={pattern.id} targetType="pattern" />
      {isSetupOpen && <BreathSetupSheet onClose={() => setIsSetupOpen(false)} pattern={pattern} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', padding: 0, paddingRight: 6 },
  main: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 1 },
});
