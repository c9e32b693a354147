import { screen } from '@testing-library/react-native';
import { press } from './userActions';

/** Exports from Settings and returns the shared document. */
export async function exportDocument(phone, formatLabel = 'Full backup') {
  await press('Export');
  await press(formatLabel);
  return phone.documents.shared.at(-1);
}

/** Goes from Settings to the preview of `document`, or to its rejection. */
export async function chooseDocument(phone, document) {
  phone.documents.nextPick = document;
  await press('Import');
  await press('Choose a file');
}

export const confirmImport = () => press(/^Import /);

/** Imports whatever is new in `document`, and returns to Settings. */
export async function importDocument(phone, document) {
  await chooseDocument(phone, document);
  if (!screen.queryByText('Nothing new to import')) await confirmImport();
  await press('Back');
}

export async function eraseAllData() {
  await press('Erase all data');
  await press('Erase everything');
}
