import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { InlineNotice } from '../../components/common/InlineNotice';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ImportIntro } from '../../components/settings/ImportIntro';
import {
  ImportPreviewView,
  ImportRejection,
  ImportResult,
} from '../../components/settings/ImportOutcomes';
import { ImportProgress } from '../../components/settings/ImportProgress';
import { formatCount } from '../../domain/text';
import { hasAdditions } from '../../domain/transfer/importChanges';
import { useAppContext } from '../../hooks/useAppContext';
import { useImport, type ImportState } from '../../hooks/useImport';
import { showNotice } from '../../stores/noticeStore';

const WRITE_FAILURE_MESSAGE =
  'The import couldn’t be saved, so nothing was changed. Check that your phone has free space, then try again.';

function ImportContent({ state }: { state: ImportState }): ReactElement {
  switch (state.step) {
    case 'start':
      return <ImportIntro />;
    case 'reading':
      return <ImportProgress fraction={state.fraction} title="Reading your file" />;
    case 'rejected':
      return <ImportRejection message={state.message} />;
    case 'preview':
      return (
        <>
          {state.hasWriteFailed && <InlineNotice message={WRITE_FAILURE_MESSAGE} />}
          <ImportPreviewView {...state.preview} />
        </>
      );
    case 'writing':
      return <ImportProgress fraction={state.fraction} title="Adding to your history" />;
    case 'result':
      return <ImportResult summary={state.summary} />;
  }
}

export function ImportScreen(): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const { state, chooseFile, confirmImport } = useImport();

  // Leaving would hide the outcome of the write.
  usePreventRemove(state.step === 'writing', () => showNotice(app, 'Finishing your import…'));

  function renderFooter(): ReactElement | undefined {
    if (state.step === 'reading' || state.step === 'writing') return undefined;
    if (state.step === 'result') {
      return (
        <>
          <Button
            label="View history"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'History' }))}
          />
          <Button label="Done" onPress={navigation.goBack} variant="link" />
        </>
      );
    }
    if (state.step === 'preview' && hasAdditions(state.preview.summary)) {
      const { sessionCount } = state.preview.summary;
      return (
        <>
          <Button
            label={`Import ${sessionCount > 0 ? formatCount(sessionCount, 'session') : 'what’s new'}`}
            onPress={() => confirmImport(state.preview)}
          />
          <Button label="Choose another file" onPress={chooseFile} variant="link" />
        </>
      );
    }
    return <Button label="Choose a file" onPress={chooseFile} />;
  }

  return (
    <Screen footer={renderFooter()} header={<ScreenHeader title="Import" />}>
      <ImportContent state={state} />
    </Screen>
  );
}
