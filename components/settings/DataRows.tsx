import { useNavigation } from '@react-navigation/native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { useState, type ReactElement } from 'react';
import { STORE_MESSAGES } from '../../constants/storeMessages';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { showNotice, type Notice } from '../../stores/noticeStore';
import { restorePurchases, type RestoreOutcome } from '../../stores/proStore';
import { LinkRow } from '../common/Rows';
import { ExportSheet } from './ExportSheet';

const RESTORE_NOTICE_TYPES: Record<RestoreOutcome, Notice['type']> = {
  restored: 'success',
  nothingToRestore: 'info',
  unreachable: 'error',
};

export function DataRows(): ReactElement {
  const app = useAppContext();
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [runRestore, isRestoring] = useExclusiveAction(async () => {
    const outcome = await restorePurchases(app);
    showNotice(app, STORE_MESSAGES[outcome], RESTORE_NOTICE_TYPES[outcome]);
  });
  return (
    <>
      <LinkRow icon={ExportIcon} onPress={() => setIsExportOpen(true)} title="Export" />
      <LinkRow
        icon={DownloadSimpleIcon}
        onPress={() => navigation.navigate('Import')}
        title="Import"
      />
      <LinkRow
        icon={ArrowClockwiseIcon}
        isBusy={isRestoring}
        onPress={runRestore}
        title="Restore purchases"
      />
      <LinkRow
        icon={InfoIcon}
        onPress={() => navigation.navigate('About')}
        title="About and privacy"
      />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
