/** expo-file-system throws on creating a folder that exists, and on deleting one that does not. */
export function ensureFolder(folder) {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

export function removeIfPresent(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}
