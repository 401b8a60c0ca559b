export type BackupFailure =
  | { code: 'foreign' | 'truncated' | 'damaged' | 'encrypted' | 'newer' }
  | { code: 'unsafe-path'; path: string }
  | {
      code: 'invalid-record';
      fileName: string;
      lineNumber: number;
      field: string;
    }
  | { code: 'insufficient-space'; missingBytes: number };

/** A backup or a restore that was rejected before it changed anything. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, cause?: unknown) {
    super(`${JSON.stringify(failure)}${cause ? `: ${cause}` : ''}`);
    this.name = 'BackupError';
    this.failure = failure;
  }
}
