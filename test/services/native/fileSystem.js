/** The file system in memory that expo-file-system publishes for its native module, emptied. */
export function fileSystemModule() {
  const native = jest.requireActual("../../../node_modules/expo-file-system/mocks/FileSystem.ts");
  native.__resetMockFileSystem();
  return native;
}
