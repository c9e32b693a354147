import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/text';
import { hasAdditions, type ImportSummary } from '../../domain/transfer/importChanges';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePracticeStore } from '../../hooks/useStores';
import type { ImportPreview } from '../../stores/actions/importData';
import { EmptyState } from '../common/EmptyState';
import { InlineNotice } from '../common/InlineNotice';
import { IMPORT_FORMATS } from './ImportIntro';
import { ImportSummaryCard } from './ImportSummaryCard';

type OutcomeProps = ComponentProps<typeof EmptyState> & { testID: string };

function Outcome({ testID, ...emptyStateProps }: OutcomeProps): ReactElement {
  useAnnouncement(emptyStateProps.title);
  return (
    <View style={styles.outcome} testID={testID}>
      <EmptyState mascotSize={130} {...emptyStateProps} />
    </View>
  );
}

export function ImportRejection({ message }: { message: string }): ReactElement {
  return (
    <Outcome
      mascotPose="seated"
      message="Nothing in your history was changed."
      testID="import.rejection"
      title="That file can’t be imported"
    >
      <View style={styles.notice}>
        <InlineNotice message={message} />
      </View>
    </Outcome>
  );
}

export function ImportPreviewView({ file, summary }: ImportPreview): ReactElement {
  return (
    <Outcome
      mascotPose="journal"
      message={`${IMPORT_FORMATS[file.format].name}\n${file.name}`}
      testID="import.preview"
      title={hasAdditions(summary) ? 'Ready to import' : 'Nothing new to import'}
    >
      <ImportSummaryCard summary={summary} />
    </Outcome>
  );
}

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const bestStreak = usePracticeStore((practice) => practice.streak.best);
  return (
    <Outcome
      mascotPose="celebrate"
      message={
        bestStreak > 0 ? `Your best streak is ${formatCount(bestStreak, 'day')}.` : undefined
      }
      testID="import.result"
      title="Import complete"
    >
      <ImportSummaryCard summary={summary} />
    </Outcome>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1 },
  notice: { alignSelf: 'stretch' },
});
