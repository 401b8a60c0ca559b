export type TaskOptions = {
  signal?: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress?: (fraction: number) => void;
};

/** Every path is absolute, with `/` as its separator, and is not percent-encoded. */
export type FileSystem = {
  /** Unique to this process. It does not exist until `createDirectory` creates it. */
  temporaryDirectory: string;
  /** Deletes the temporary files of earlier processes. */
  deleteStaleFiles: () => Promise<void>;
  /** The directory of `PhotoStorage`, for reading only. */
  photoDirectory: string;
  getFreeBytes: () => Promise<number>;
  /** Resolves null if the file does not exist. */
  getSizeBytes: (path: string) => Promise<number | null>;
  /** Creates missing parent directories too. */
  createDirectory: (path: string) => Promise<void>;
  /** The byte range is not empty, and lies inside the file. */
  readBase64: (path: string, offset: number, length: number) => Promise<string>;
  /** Creates the file if it does not exist. */
  appendBase64: (path: string, base64: string) => Promise<void>;
  /** `targetPath` does not exist. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Recursive. Resolves if `path` does not exist. */
  deletePath: (path: string) => Promise<void>;
};

/** The `path` of a directory ends with `/`. `sizeBytes` is the uncompressed size. */
export type ArchiveEntry = {
  path: string;
  sizeBytes: number;
  isEncrypted: boolean;
};

/** Zip files, one operation at a time. After an abort, a method rejects once it has stopped writing. */
export type Archiver = {
  /** Stores each file at the root of a new archive, under its base name. */
  createArchive: (
    filePaths: string[],
    archivePath: string,
    options: TaskOptions,
  ) => Promise<void>;
  /** Rejects if the file has no central directory. */
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  /** Extracts `entryPaths`, or else everything. Rejects at an entry that fails its checksum, and can leave its file. */
  extractArchive: (
    archivePath: string,
    targetDirectory: string,
    options: TaskOptions & { entryPaths?: string[] },
  ) => Promise<void>;
};

/** `sizeBytes` is null if the document provider does not report it. */
type PickedFile = { name: string; sizeBytes: number | null };

export type SharedContent = {
  /** Files in `temporaryDirectory`. The recipient sees their base names. */
  filePaths: string[];
  mimeType?: string;
  text?: string;
};

/** The system's dialogs, one at a time. */
export type FileDialogs = {
  /**
   * Copies the file that the user chooses to `targetPath`, or resolves null on cancellation.
   * `onPicked` runs before the copy, and prevents it by throwing.
   */
  pickFile: (
    targetPath: string,
    onPicked?: (file: PickedFile) => void | Promise<void>,
  ) => Promise<PickedFile | null>;
  /** Resolves true once the file is stored, and false on cancellation. */
  saveFile: (path: string, mimeType: string) => Promise<boolean>;
  /** The recipient may read the files after this resolves, so the caller must not delete them yet. */
  shareContent: (content: SharedContent) => Promise<void>;
};

/** Records that the stored find draft was discarded. Once cleared, it can be set on a full disk. */
export type DiscardFlag = {
  readValue: () => Promise<boolean>;
  writeValue: (isSet: boolean) => Promise<void>;
};

export type FileDependencies = {
  fileSystem: FileSystem;
  archiver: Archiver;
  dialogs: FileDialogs;
  discardFlag: DiscardFlag;
};
