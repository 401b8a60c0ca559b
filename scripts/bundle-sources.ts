import path from 'node:path';

const TOOLING_DIRECTORIES = ['dev', 'scripts', 'test'];

/** Throws unless `sourcePaths`, the `sources` of a bundle's source map, hold the app and no tooling. */
export const assertProductionSources = (
  projectRoot: string,
  sourcePaths: string[],
): void => {
  const relativePaths = sourcePaths.map(sourcePath =>
    path.relative(projectRoot, sourcePath),
  );
  // Paths under another root would pass the tooling check whatever the bundle held.
  if (!relativePaths.includes('index.js')) {
    throw new Error(
      `sourcePaths must include index.js under projectRoot ${projectRoot}`,
    );
  }
  const toolingPaths = relativePaths.filter(relativePath =>
    TOOLING_DIRECTORIES.includes(relativePath.split(path.sep)[0]),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `A release bundle must not contain ${toolingPaths.join(', ')}`,
    );
  }
};
