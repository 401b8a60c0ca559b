type StartupFailureReason =
  'open-failed' | 'migration-failed' | 'newer-schema' | 'recovery-failed';

export class StartupError extends Error {
  readonly reason: StartupFailureReason;

  constructor(reason: StartupFailureReason, message: string) {
    super(message);
    this.name = 'StartupError';
    this.reason = reason;
  }
}

/** Rethrows any other failure of `runStep` as a `StartupError` with `reason`. */
export const runStartupStep = async <Result>(
  reason: StartupFailureReason,
  runStep: () => Promise<Result>,
): Promise<Result> => {
  try {
    return await runStep();
  } catch (error) {
    if (error instanceof StartupError) {
      throw error;
    }
    throw new StartupError(
      reason,
      error instanceof Error ? error.message : String(error),
    );
  }
};
