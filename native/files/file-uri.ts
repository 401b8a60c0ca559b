export const toFileUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** react-native-fs strips `file://` but does not decode the rest. */
export const toFilePath = (uri: string): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
