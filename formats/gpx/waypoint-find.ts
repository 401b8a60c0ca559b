import { compact, uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { FIND_TYPES } from '../../models';
import type { Find } from '../../models';
import { DEFAULT_MARKERS } from '../../models/markers';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../models/validation';
import type { GpxWaypoint } from './gpx-reader';

type FindFields = Omit<
  Find,
  'id' | 'eventId' | 'landId' | 'findNumber' | 'foundAt' | 'updatedAt'
>;

const truncateText = (text: string, maxLength: number): string => {
  // A code point has at most two UTF-16 units.
  const codePoints =
    text.length > maxLength ? [...text.slice(0, 2 * maxLength + 1)] : [];
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : text;
};

/** `text` on one line, and short enough for a name or a label. */
export const toName = (text: string): string =>
  truncateText(text.replace(/\s+/g, ' ').trim(), MAX_NAME_LENGTH);

/** A name that does not become the whole label is kept in the notes. `defaultLabel` is for a waypoint without one. */
export const toFindFields = (
  { lat, lng, name, description, comment, extension, ...waypoint }: GpxWaypoint,
  defaultLabel: string,
): { fields: FindFields; isNoteTruncated: boolean } => {
  const type =
    FIND_TYPES.find(candidate => candidate === waypoint.type.toLowerCase()) ??
    'custom';
  const customLabel =
    type === 'custom'
      ? (extension?.customLabel ?? toName(name || defaultLabel))
      : null;
  const isNameKept =
    extension !== undefined || customLabel === name.replace(/\s+/g, ' ');
  const fullNotes = uniq(
    compact([isNameKept ? '' : name, description, comment]),
  ).join('\n');
  const notes = truncateText(fullNotes, MAX_NOTE_LENGTH);
  return {
    fields: {
      lat,
      lng,
      type,
      customLabel,
      notes: notes || null,
      ...(extension
        ? pick(extension, [
            'markerColor',
            'markerIcon',
            'positionSource',
            'accuracyM',
          ])
        : { ...DEFAULT_MARKERS[type], positionSource: null, accuracyM: null }),
    },
    isNoteTruncated: notes !== fullNotes,
  };
};
