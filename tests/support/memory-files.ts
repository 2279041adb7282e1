import { basename, dirname } from "node:path";

/** Returns an in-memory `files` service, and its contents by path. */
export function createMemoryFiles() {
  const fileContents = new Map();
  const files = {
    writeFile: async (path, bytes) => void fileContents.set(path, bytes),
    readFile: async (path) => fileContents.get(path) ?? null,
    deleteFile: async (path) => void fileContents.delete(path),
    listFiles: async (directory) =>
      [...fileContents.keys()].flatMap((path) =>
        dirname(path) === directory ? basename(path) : [],
      ),
  };
  return { files, fileContents };
}
