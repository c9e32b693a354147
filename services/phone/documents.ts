import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Documents, OutgoingDocument } from '../documents';

const UNIFORM_TYPE_IDS: Record<OutgoingDocument['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export function createDocuments(): Documents {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  // expo-document-picker copies each picked file here.
  const pickerDirectory = new Directory(Paths.cache, 'DocumentPicker');
  return {
    async pickDocument() {
      // No type filter: Android's file providers label CSV and JSON files inconsistently.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteLength: file.size, readText: () => file.text() };
    },
    async shareDocument({ name, mimeType, text }) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
    },
    async deleteCachedDocuments() {
      for (const directory of [exportDirectory, pickerDirectory]) {
        if (directory.exists) directory.delete();
      }
    },
  };
}
