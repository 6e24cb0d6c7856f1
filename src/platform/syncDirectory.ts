export interface PickedDirectory {
  /** Reopens the directory after a restart: a tree URI on Android, a bookmark on iOS. */
  handle: string;
  name: string;
}

interface DirectoryListing {
  /** Opaque and stable. Android cloud providers do not expose file names. */
  fileKeys: string[];
  /** Replaces the handle that was passed in, which iOS renews after the directory has moved. */
  handle: string;
}

export interface DeviceIdentity {
  /** Differs on a phone that was set up from this one's system backup. */
  installationId: string;
  name: string;
}

/** A directory that the user's own cloud service copies between devices. */
export interface SyncDirectory {
  /** Resolves to null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  /** Rejects when the directory is missing or access has ended. */
  listFiles(handle: string): Promise<DirectoryListing>;
  /**
   * Rejects while the file is not downloaded. Resolves to null when its type or size shows that
   * it is not a sync file.
   */
  readFile(handle: string, fileKey: string): Promise<Uint8Array | null>;
  /** Never overwrites. Resolves to the new file's key. */
  createFile(handle: string, fileName: string, bytes: Uint8Array): Promise<string>;
  /** An absent file is a no-op. */
  deleteFile(handle: string, fileKey: string): Promise<void>;
  getDeviceIdentity(): Promise<DeviceIdentity>;
}
