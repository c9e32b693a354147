import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import { useRef, useState, type ReactElement } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { exportData, type ExportFormat } from '../../stores/actions/exportData';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { LinkRow } from '../common/Rows';
import { Sheet, type SheetHandle } from '../common/Sheet';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const app = useAppContext();
  const sheetRef = useRef<SheetHandle>(null);
  const [chosenFormat, setChosenFormat] = useState<ExportFormat | null>(null);
  const [runExport, isExporting] = useExclusiveAction(async (format: ExportFormat) => {
    setChosenFormat(format);
    if (await exportData(app, format)) sheetRef.current?.closeSheet();
  });
  return (
    <Sheet
      ref={sheetRef}
      closeLabel="Cancel"
      onClose={onClose}
      subtitle="Save a copy wherever you like."
      title="Export"
    >
      <Card hasRows>
        <LinkRow
          icon={ArchiveIcon}
          isBusy={isExporting && chosenFormat === 'backup'}
          onPress={() => runExport('backup')}
          subtitle="Everything, to keep or for a new phone"
          title="Full backup"
        />
        <LinkRow
          icon={TableIcon}
          isBusy={isExporting && chosenFormat === 'csv'}
          onPress={() => runExport('csv')}
          subtitle="Sessions and journal, for a spreadsheet"
          title="Sessions as CSV"
        />
      </Card>
      <AppText color="textSecondary" isCentered variant="caption">
        Both files include your reflections and aren’t encrypted, so keep them somewhere private.
      </AppText>
    </Sheet>
  );
}
