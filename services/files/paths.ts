export const getBaseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const getParentDirectory = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));

export const toFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toFilePath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
