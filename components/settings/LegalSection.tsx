import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { LegalText } from '../../constants/legalTexts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';

export function LegalSection({ title, paragraphs }: LegalText): ReactElement {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      <Card style={styles.paragraphs}>
        {paragraphs.map(({ topic, text }) => (
          <View key={topic} style={styles.paragraph}>
            <AppText variant="bodyStrong">{topic}</AppText>
            <AppText color="textSecondary" variant="small">
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, paddingTop: 8 },
  paragraphs: { gap: SPACING.insideCard },
  paragraph: { gap: 2 },
});
