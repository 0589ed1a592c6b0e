/** Private app storage. Paths are relative, because the absolute container path can change between launches. */
export interface FileStore {
  /** Returns a URI that image and audio components can load. */
  getFileUri: (path: string) => string
  /** Copies the file at `sourceUri` to `path`, creating its directory. */
  importFile: (sourceUri: string, path: string) => Promise<void>
  hasFile: (path: string) => Promise<boolean>
  readFile: (path: string) => Promise<Uint8Array>
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>
  /** Does nothing when the file does not exist. */
  deleteFile: (path: string) => Promise<void>
  /** Returns the paths of the files directly inside `directoryPath`. */
  listFiles: (directoryPath: string) => Promise<string[]>
  /** Deletes recursively. Does nothing when the directory does not exist. */
  deleteDirectory: (directoryPath: string) => Promise<void>
}
