const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

const JPEG_MARKERS = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  firstApplication: 0xe0,
};
/** The application segments that affect how pixels are decoded. */
const RETAINED_JPEG_SEGMENTS = ['JFIF', 'ICC_', 'Adob'];
const RETAINED_PNG_CHUNKS = [
  'IHDR',
  'PLTE',
  'IDAT',
  'IEND',
  'tRNS',
  'gAMA',
  'cHRM',
  'sRGB',
  'iCCP',
];
const EXIF_ORIENTATION_TAG = 0x0112;
/** An Exif segment with one entry, the orientation, up to the low byte of its value. */
const ORIENTATION_SEGMENT_START = [
  0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0, 0x4d, 0x4d, 0, 42, 0, 0, 0,
  8, 0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0,
];

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const readIdentifier = (bytes: Uint8Array, offset: number): string =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

const hasSignature = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, index) => bytes[index] === byte);

/** Android stores a portrait photo rotated, so its orientation must survive. */
const reduceExifSegment = (segment: Uint8Array): Uint8Array[] => {
  const tiff = createView(segment.subarray(10));
  const isLittleEndian = tiff.getUint8(0) === 0x49;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const offset = directoryOffset + 2 + 12 * index;
    if (tiff.getUint16(offset, isLittleEndian) === EXIF_ORIENTATION_TAG) {
      const orientation = tiff.getUint16(offset + 8, isLittleEndian);
      return [
        Uint8Array.of(
          ...ORIENTATION_SEGMENT_START,
          orientation,
          0,
          0,
          0,
          0,
          0,
          0,
        ),
      ];
    }
  }
  return [];
};

/** The offset of the first marker after the compressed data that starts at `startOffset`. */
const findScanEnd = (bytes: Uint8Array, startOffset: number): number => {
  let offset = bytes.indexOf(0xff, startOffset);
  while (
    bytes[offset + 1] === 0 ||
    (bytes[offset + 1] >= JPEG_MARKERS.firstRestart &&
      bytes[offset + 1] <= JPEG_MARKERS.lastRestart)
  ) {
    offset = bytes.indexOf(0xff, offset + 2);
  }
  return offset < 0 ? bytes.length : offset;
};

/** Also omits what follows the image, where phones store previews and video with their own metadata. */
const selectJpegParts = (bytes: Uint8Array): Uint8Array[] => {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, 2)];
  let offset = 2;
  while (view.getUint8(offset + 1) !== JPEG_MARKERS.endOfImage) {
    const marker = bytes[offset + 1];
    const headerEnd = offset + 2 + view.getUint16(offset + 2);
    const endOffset =
      marker === JPEG_MARKERS.startOfScan
        ? findScanEnd(bytes, headerEnd)
        : headerEnd;
    const segment = bytes.subarray(offset, endOffset);
    const identifier = readIdentifier(segment, 4);
    if (
      marker < JPEG_MARKERS.firstApplication ||
      RETAINED_JPEG_SEGMENTS.includes(identifier)
    ) {
      parts.push(segment);
    } else if (identifier === 'Exif') {
      parts.push(...reduceExifSegment(segment));
    }
    offset = endOffset;
  }
  return [...parts, bytes.subarray(offset, offset + 2)];
};

const selectPngParts = (bytes: Uint8Array): Uint8Array[] => {
  const view = createView(bytes);
  const parts = [bytes.subarray(0, PNG_SIGNATURE.length)];
  let offset = PNG_SIGNATURE.length;
  let chunkType = '';
  while (chunkType !== 'IEND') {
    const endOffset = offset + 12 + view.getUint32(offset);
    chunkType = readIdentifier(bytes, offset + 4);
    if (RETAINED_PNG_CHUNKS.includes(chunkType)) {
      parts.push(bytes.subarray(offset, endOffset));
    }
    offset = endOffset;
  }
  return parts;
};

const IMAGE_FORMATS = [
  { extension: 'jpg', signature: JPEG_SIGNATURE, selectParts: selectJpegParts },
  { extension: 'png', signature: PNG_SIGNATURE, selectParts: selectPngParts },
];

/**
 * The same pixels without the position, time, camera and comments. Throws a `RangeError` unless
 * `bytes` is a complete JPEG or PNG image.
 */
export const removePhotoMetadata = (
  bytes: Uint8Array,
): { bytes: Uint8Array; extension: string } => {
  const format = IMAGE_FORMATS.find(({ signature }) =>
    hasSignature(bytes, signature),
  );
  if (!format) {
    throw new RangeError('bytes must be a JPEG or PNG image');
  }
  const output = new Uint8Array(bytes.length);
  let length = 0;
  for (const part of format.selectParts(bytes)) {
    output.set(part, length);
    length += part.length;
  }
  return { bytes: output.slice(0, length), extension: format.extension };
};
