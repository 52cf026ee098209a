export interface PickedDocument {
  name: string;
  /** A temporary copy. */
  path: string;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(kind: 'csv' | 'zip'): Promise<PickedDocument | null>;
}

export interface PdfRenderer {
  /** Renders A4 pages without margins to the temporary file `fileName` and returns its path. */
  render(html: string, fileName: string): Promise<string>;
}

export interface ShareSheet {
  /** `path` must lie in the cache directory. Resolves to false when the user cancels. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
}
