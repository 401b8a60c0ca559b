export const getBaseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getParentDirectory = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));
