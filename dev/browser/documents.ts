import type { Documents } from '../../services/documents';

/** A file input in place of the document picker, and a download in place of the share sheet. */
export function createBrowserDocuments(): Documents {
  return {
    pickDocument: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(
            file ? { name: file.name, byteLength: file.size, readText: () => file.text() } : null,
          );
        };
        input.click();
      }),
    async shareDocument({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.click();
    },
    // The browser makes no copies.
    deleteCachedDocuments: () => Promise.resolve(),
  };
}
