export interface PickedDocument {
  name: string;
  byteLength: number;
  readText(): Promise<string>;
}

export interface OutgoingDocument {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

/** Files that the user brings in or takes away. */
export interface Documents {
  /** Opens the system file picker; resolves to `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the system share sheet. */
  shareDocument(document: OutgoingDocument): Promise<void>;
  /** Deletes the copies that picking and sharing left in the cache directory. */
  deleteCachedDocuments(): Promise<void>;
}
