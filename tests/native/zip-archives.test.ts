import { NativeModules } from "react-native";

import { Directory, File, Paths } from "expo-file-system";

import { unzipSync, zipSync } from "fflate";

import { zipArchives } from "@/services/backup/zip-archives";

import { openShareSheet, pickDocument } from "./support/device-state";

const ENTRIES = {
  "manifest.json": Uint8Array.of(1, 2),
  "receipts/first.jpg": Uint8Array.of(3, 4, 5),
};

/** The native module takes paths without a scheme or percent-encoding. */
const toUri = (path) => Paths.join("file:///", path.slice(1));
const readZip = async (path) => Object.entries(unzipSync(await new File(toUri(path)).bytes()));

async function writeFile(file, bytes) {
  file.create({ intermediates: true });
  await file.write(bytes);
}

function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

NativeModules.RNZipArchive = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  listContents: async (source) =>
    (await readZip(source)).map(([path, bytes]) => ({ path, size: bytes.length })),
  async unzip(source, target, _charset, selectedPaths) {
    for (const [path, bytes] of await readZip(source))
      if (selectedPaths.some((selected) => `${path}/`.startsWith(selected.replace(/\/?$/, "/"))))
        await writeFile(new File(toUri(`${target}/${path}`)), bytes);
  },
  async zipFolder(source, target) {
    const entries = {};
    for (const file of listFiles(new Directory(toUri(source))))
      entries[file.uri.slice(toUri(source).length + 1)] = await file.bytes();
    await writeFile(new File(toUri(target)), zipSync(entries));
  },
};

/** Picks a zip of `ENTRIES`, each under `rootDirectory`. */
async function pickArchive(rootDirectory = "") {
  const file = new File(Paths.cache, "DocumentPicker", "My backup.zip");
  const entries = Object.entries(ENTRIES).map(([path, bytes]) => [rootDirectory + path, bytes]);
  await writeFile(file, zipSync(Object.fromEntries(entries)));
  pickDocument.mockResolvedValueOnce({ assets: [{ uri: file.uri }] });
  return zipArchives.pickArchive();
}

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

it("shares a zip of the added entries, and keeps no other file", async () => {
  const archive = zipArchives.createArchive();
  for (const [path, bytes] of Object.entries(ENTRIES)) await archive.addEntry(path, bytes);
  await archive.shareArchive("Siloy backup.zip");
  zipArchives.closeArchive();

  const [uri, options] = openShareSheet.mock.lastCall;
  expect(options.mimeType).toBe("application/zip");
  expect(unzipSync(await new File(uri).bytes())).toEqual(ENTRIES);
  expect(listFiles(Paths.cache)).toHaveLength(1);
});

it.each(["", "Niño's backup #2 (100%)/", "Siloy%20backup?/"])(
  "extracts only the requested entries under %j, and leaves no file",
  async (rootDirectory) => {
    const archive = await pickArchive(rootDirectory);
    const [manifestEntry, receiptEntry] = await archive.listEntries();
    expect(manifestEntry).toEqual({ path: `${rootDirectory}manifest.json`, sizeBytes: 2 });

    await archive.extractPath(manifestEntry.path);
    expect([...(await archive.readEntry(manifestEntry))]).toEqual([1, 2]);
    await expect(archive.readEntry(receiptEntry)).rejects.toThrow("declares 3");
    await archive.extractPath(`${rootDirectory}receipts/`);
    expect([...(await archive.readEntry(receiptEntry))]).toEqual([3, 4, 5]);
    zipArchives.closeArchive();
    expect(listFiles(Paths.cache)).toEqual([]);
  },
);

it("refuses an entry that is larger than it declares", async () => {
  const archive = await pickArchive();
  await archive.extractPath("manifest.json");
  await expect(archive.readEntry({ path: "manifest.json", sizeBytes: 1 })).rejects.toThrow(
    "has 2 bytes but declares 1",
  );
});

it("resolves to null when the picker is cancelled", async () => {
  pickDocument.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await zipArchives.pickArchive()).toBeNull();
});
