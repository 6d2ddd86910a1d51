import type {
  DocumentPicker,
  ImagePicker,
  ImagePickResult,
  Sharing,
} from '@yardbook/mobile/src/services/types';
import { readFile } from './fileStore';

/** Resolves to an empty array when the user cancels. */
function pickFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function describeFile(file: File) {
  return { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
}

async function pickImages({ multiple }: { multiple: boolean }): Promise<ImagePickResult> {
  const files = await pickFiles({ accept: 'image/*', multiple });
  return files.length > 0
    ? { status: 'picked', images: files.map(describeFile) }
    : { status: 'cancelled' };
}

export async function downloadFile(path: string): Promise<void> {
  // Copied into memory because the app can delete the file before the download has read it.
  const file = await readFile(path);
  const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: file.type }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
}

export const browserImagePicker: ImagePicker = {
  takePhoto: () => pickImages({ multiple: false }),
  pickPhotos: () => pickImages({ multiple: true }),
  getPendingImages: () => Promise.resolve([]),
  deletePickedImage({ uri }) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(fileType) {
    const accept = fileType === 'pdf' ? 'application/pdf' : '';
    const [file] = await pickFiles({ accept, multiple: false });
    return file ? describeFile(file) : null;
  },
  async saveToDirectory(path) {
    await downloadFile(path);
    return 'saved';
  },
};

export const browserSharing: Sharing = {
  isAvailable: () => Promise.resolve(true),
  shareFile: downloadFile,
};
