import type { DocumentPicker, PickedDocument } from '../../src/platform/documents';
import type { ImagePicker } from '../../src/platform/media';
import type { MemoryFileStore } from './memoryFileStore';

async function chooseFile(files: MemoryFileStore, accept: string): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  const file = await new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  if (!file) {
    return null;
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { name: file.name, path: files.writeTemporaryFile('tmp', bytes) };
}

export function createBrowserImagePicker(files: MemoryFileStore): ImagePicker {
  return { pickImage: async () => (await chooseFile(files, 'image/*'))?.path ?? null };
}

export function createBrowserDocumentPicker(files: MemoryFileStore): DocumentPicker {
  return { pickDocument: kind => chooseFile(files, kind === 'csv' ? '.csv,.tsv,.txt' : '.zip') };
}
