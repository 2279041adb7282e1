import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Private files, by a path relative to the documents directory, which iOS moves on update. */
export interface FileStore {
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Resolves to a URI that an image view can load, or to null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Resolves to the names of the files directly in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  deleteFile(path: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  /** Null when the file exceeds `maximumBytes`, in which case it is not read. */
  bytes: Uint8Array | null;
}

export interface FileServices {
  files: FileStore;
  /** Opens the document picker, and resolves to null when the user cancels. */
  pickFile(maximumBytes: number): Promise<PickedFile | null>;
  /** Opens the share sheet with `file`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the file last shared, which is kept because the receiving app may read it late. */
  deleteSharedFile(): void;
}

const PARTIAL_SUFFIX = ".partial";

const files: FileStore = {
  async writeFile(path, bytes) {
    // An interrupted write must not leave a truncated file under the final name.
    const partialFile = new File(Paths.document, path + PARTIAL_SUFFIX);
    partialFile.create({ intermediates: true, overwrite: true });
    await partialFile.write(bytes);
    await partialFile.move(new File(Paths.document, path), { overwrite: true });
  },
  async readFile(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },
  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists
      ? directory.list().flatMap((entry) => (entry instanceof File ? [entry.name] : []))
      : [];
  },
  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};

/** Empties and returns the cache directory of the file last handed to the share sheet. */
export function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, "shared");
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(resetShareDirectory(), name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** Resolves to a cache copy of the picked document, which the caller must move or delete. */
export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  // No type filter: messengers and cloud drives report zip and CSV files under various MIME types.
  return (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
}

async function pickFile(maximumBytes: number): Promise<PickedFile | null> {
  const asset = await pickDocument();
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    return { name: asset.name, bytes: file.size > maximumBytes ? null : await file.bytes() };
  } finally {
    file.delete();
  }
}

export function createFileServices(): FileServices {
  return { files, pickFile, shareFile, deleteSharedFile: resetShareDirectory };
}
