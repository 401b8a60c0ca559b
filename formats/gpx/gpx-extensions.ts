import { mapKeys, mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { findSchema } from '../../models/find';
import { searchEventSchema } from '../../models/search-event';
import { idSchema, intervalSchema } from '../../models/values';
import { findChild } from '../xml-reader';
import type { XmlElement } from '../xml-reader';

/** The elements in this namespace hold what GPX has no place for, so that an export can be imported whole. */
export const EXTENSION_NAMESPACE = 'urn:swathmap:gpx:1';
export const EXTENSION_PREFIX = 'swathmap';

const NUMERIC_FIELDS = ['swathM', 'findNumber', 'accuracyM'];

export const eventExtensionSchema = searchEventSchema.pick({
  id: true,
  name: true,
  date: true,
  swathM: true,
  createdAt: true,
});
export type EventExtension = z.infer<typeof eventExtensionSchema>;

export const findExtensionSchema = findSchema.pick({
  id: true,
  eventId: true,
  findNumber: true,
  customLabel: true,
  markerColor: true,
  markerIcon: true,
  positionSource: true,
  accuracyM: true,
  updatedAt: true,
});
export type FindExtension = z.infer<typeof findExtensionSchema>;

const passExtensionSchema = intervalSchema.safeExtend({
  id: idSchema,
  eventId: idSchema,
  pauses: z.array(intervalSchema),
});
export type PassExtension = z.infer<typeof passExtensionSchema>;

/** Input for `buildXml`: one prefixed element for each field that is not null. */
export const toExtensionElements = (fields: object): object =>
  mapKeys(
    mapValues(fields, value => value ?? undefined),
    (_, name) => `${EXTENSION_PREFIX}:${name}`,
  );

const readFields = (element: XmlElement | undefined): object =>
  Object.fromEntries(
    (element?.children ?? []).map(({ name, text }) => [
      name,
      NUMERIC_FIELDS.includes(name) ? Number(text) : text.trim(),
    ]),
  );

const readRecords = (parent: XmlElement | undefined, name: string): object[] =>
  (parent?.children ?? []).filter(child => child.name === name).map(readFields);

// An absent or invalid extension is ignored, and its parent is then read as plain GPX.

export const parseEventExtensions = (
  extensions: XmlElement,
): EventExtension[] =>
  readRecords(extensions, 'event').flatMap(
    fields => eventExtensionSchema.safeParse(fields).data ?? [],
  );

export const parsePassExtension = (
  extensions: XmlElement,
): PassExtension | undefined => {
  const pass = findChild(extensions, 'pass');
  return (
    pass &&
    passExtensionSchema.safeParse({
      ...readFields(pass),
      pauses: readRecords(pass, 'pause'),
    }).data
  );
};

export const parseFindExtension = (
  extensions: XmlElement | undefined,
): FindExtension | undefined => {
  const find = findChild(extensions, 'find');
  return (
    find &&
    findExtensionSchema.safeParse({
      customLabel: null,
      positionSource: null,
      accuracyM: null,
      ...readFields(find),
    }).data
  );
};
