import { useState } from 'react';
import type { ImportSummary } from '../domain/transfer/importChanges';
import { InvalidFileError } from '../domain/transfer/importSource';
import { importData, previewImport, type ImportPreview } from '../stores/actions/importData';
import { useAppContext } from './useAppContext';
import { useExclusiveAction } from './useExclusiveAction';

const UNREADABLE_MESSAGE =
  'The file couldn’t be opened. Check that it’s downloaded to this phone and saved as UTF-8 text, then try again.';

export type ImportState =
  | { step: 'start' }
  | { step: 'reading' | 'writing'; fraction: number }
  | { step: 'rejected'; message: string }
  | { step: 'preview'; preview: ImportPreview; hasWriteFailed: boolean }
  | { step: 'result'; summary: ImportSummary };

interface ImportFlow {
  state: ImportState;
  chooseFile: () => Promise<void>;
  confirmImport: (preview: ImportPreview) => Promise<void>;
}

/** Leads from the file picker through the preview to the result. */
export function useImport(): ImportFlow {
  const app = useAppContext();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  const [chooseFile] = useExclusiveAction(async () => {
    const showProgress = (fraction: number): void => setState({ step: 'reading', fraction });
    try {
      const document = await app.services.documents.pickDocument();
      if (!document) return;
      showProgress(0);
      const preview = await previewImport(app, document, showProgress);
      setState({ step: 'preview', preview, hasWriteFailed: false });
    } catch (error) {
      const message = error instanceof InvalidFileError ? error.message : UNREADABLE_MESSAGE;
      setState({ step: 'rejected', message });
    }
  });

  const [confirmImport] = useExclusiveAction(async (preview: ImportPreview) => {
    const showProgress = (fraction: number): void => setState({ step: 'writing', fraction });
    try {
      showProgress(0);
      setState({ step: 'result', summary: await importData(app, preview.file, showProgress) });
    } catch {
      setState({ step: 'preview', preview, hasWriteFailed: true });
    }
  });

  return { state, chooseFile, confirmImport };
}
