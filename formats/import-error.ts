type LimitName = 'size' | 'point' | 'waypoint' | 'track' | 'depth' | 'element';

export type ImportFailure =
  | { code: 'empty' | 'not-gpx' | 'not-utf-8' }
  | { code: 'malformed'; line: number; cause: string }
  | { code: `${LimitName}-limit`; limit: number };

/** A file is rejected because of its content. */
export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(failure: ImportFailure) {
    super(
      failure.code === 'malformed'
        ? `line ${failure.line}: ${failure.cause}`
        : `The file is rejected: ${JSON.stringify(failure)}`,
    );
    this.failure = failure;
  }
}
