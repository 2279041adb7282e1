import { getDocumentAsync } from "expo-document-picker";

import type {
  FileServices,
  FileStore,
  PickedFile,
  SharedFile,
} from "@/services/files/file-services";

const openCache = (): Promise<Cache> => caches.open("siloy-files");
const findResponse = async (path: string): Promise<Response | undefined> =>
  (await openCache()).match(`/${path}`);

/** Keeps files in the browser's Cache Storage, which survives a reload. */
const files: FileStore = {
  writeFile: async (path, bytes) =>
    (await openCache()).put(`/${path}`, new Response(bytes.slice())),
  readFile: async (path) => (await findResponse(path))?.bytes() ?? null,
  async getFileUri(path) {
    const response = await findResponse(path);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async listFiles(directory) {
    const prefix = `/${directory}/`;
    const paths = (await (await openCache()).keys()).map(
      (request) => new URL(request.url).pathname,
    );
    return paths
      .filter((path) => path.startsWith(prefix) && !path.includes("/", prefix.length))
      .map((path) => path.slice(prefix.length));
  },
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
};

let downloadUrl = "";

export async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  downloadUrl = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
}

export async function pickBrowserFile(): Promise<File | undefined> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
}

async function pickFile(maximumBytes: number): Promise<PickedFile | null> {
  const file = await pickBrowserFile();
  if (!file) return null;
  const bytes = file.size > maximumBytes ? null : new Uint8Array(await file.arrayBuffer());
  return { name: file.name, bytes };
}

export function createBrowserFileServices(): FileServices {
  return {
    files,
    pickFile,
    shareFile: downloadFile,
    deleteSharedFile: () => URL.revokeObjectURL(downloadUrl),
  };
}
