import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseLocalDate } from '../../domain/localDate';
import { formatNumber } from '../../domain/text';
import type { ImportSummary } from '../../domain/transfer/importChanges';
import { Card } from '../common/Card';
import { LabeledValue } from '../common/LabeledValue';

interface SummaryLine {
  label: string;
  value: string;
}

/** Returns a line for each count that is above 0. */
function createCountLines(countByLabel: Record<string, number>): SummaryLine[] {
  return Object.entries(countByLabel)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => ({ label, value: formatNumber(count) }));
}

function createDateLines(dateRange: ImportSummary['dateRange']): SummaryLine[] {
  if (!dateRange) return [];
  const dates = [...new Set([dateRange.firstDate, dateRange.lastDate])];
  const value = dates.map((date) => parseLocalDate(date).format('MMM D, YYYY')).join(' – ');
  return [{ label: dates.length > 1 ? 'Dates' : 'Date', value }];
}

function SummaryLines({ lines }: { lines: SummaryLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Card hasRows>
      {lines.map((line) => (
        <LabeledValue key={line.label} {...line} />
      ))}
    </Card>
  );
}

/** Lists what an import adds, and below that what it skips. */
export function ImportSummaryCard({ summary }: { summary: ImportSummary }): ReactElement {
  const addedLines = [
    ...createCountLines({ 'New sessions': summary.sessionCount, Minutes: summary.minutes }),
    ...createDateLines(summary.dateRange),
    ...createCountLines({
      'Journal entries': summary.journalEntryCount,
      'Breathing patterns': summary.patternCount,
      Favorites: summary.favoriteCount,
    }),
    ...(summary.restoresSettings ? [{ label: 'Settings and sounds', value: 'Included' }] : []),
  ];
  const skippedLines = createCountLines({
    'Skipped as duplicates': summary.duplicateCount,
    'Skipped as under a minute': summary.tooShortCount,
  });
  return (
    <View style={styles.cards}>
      <SummaryLines lines={addedLines} />
      <SummaryLines lines={skippedLines} />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { alignSelf: 'stretch', gap: 12 } });
