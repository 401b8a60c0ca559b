import { escape } from 'es-toolkit/string';
import { getGridReference } from '../models/grid-reference';
import { getFindTitle, getPassTitle, listPasses } from './export-source';
import type { ExportedFind, ExportSource, ExportWriter } from './export-source';
import {
  createGeometryWriter,
  formatPosition,
  toPosition,
} from './geometry-writer';
import type { Delimiters, GeometrySyntax } from './geometry-writer';
import { toLocalDateAndTime } from './local-time';
import { buildXml, XML_DECLARATION } from './xml-builder';

/** A white icon that KML viewers have built in, and tint with the marker's color. */
const FIND_ICON_URL =
  'http://maps.google.com/mapfiles/kml/paddle/wht-blank.png';

const delimitRing = (name: string): Delimiters => ({
  start: `<${name}><LinearRing><coordinates>`,
  end: `</coordinates></LinearRing></${name}>\n`,
});

const SYNTAX: GeometrySyntax = {
  separator: ' ',
  position: { start: '', end: '' },
  line: {
    start: '<LineString><tessellate>1</tessellate><coordinates>',
    end: '</coordinates></LineString>\n',
  },
  polygon: { start: '<Polygon>', end: '</Polygon>' },
  outerRing: delimitRing('outerBoundaryIs'),
  hole: delimitRing('innerBoundaryIs'),
};

/** KML orders a color's channels as alpha, blue, green, red. */
const toKmlColor = (hexColor: string, alpha = 'ff'): string =>
  hexColor.replace(/#(..)(..)(..)/, `${alpha}$3$2$1`);

/** The default balloon would also render the placemark's name as HTML. */
const BalloonStyle = { text: '$[description]' };

const SHARED_STYLES = [
  {
    '@id': 'boundary',
    LineStyle: { color: toKmlColor('#ffffff'), width: 3 },
    PolyStyle: { fill: 0 },
  },
  {
    '@id': 'footprint',
    PolyStyle: { color: toKmlColor('#f26a00', '80'), outline: 0 },
  },
  { '@id': 'track', LineStyle: { color: toKmlColor('#8f2d00'), width: 1.5 } },
].map(style => ({ ...style, BalloonStyle }));

/** `$` would start a balloon's entity reference. */
const toHtml = (text: string): string =>
  escape(text).replace(/\$/g, '&#36;').replace(/\r?\n/g, '<br>');

const describePlacemark = (
  name: string,
  details: (string | null)[],
): object => ({
  name,
  Snippet: { '@maxLines': 0 },
  description: [
    `<b>${toHtml(name)}</b>`,
    ...details.flatMap(detail => (detail === null ? [] : toHtml(detail))),
  ].join('<br>'),
});

const delimitPlacemark = (
  styleId: string,
  name: string,
  details: string[],
): Delimiters => ({
  start: `<Placemark>${buildXml({
    ...describePlacemark(name, details),
    styleUrl: `#${styleId}`,
  })}<MultiGeometry>`,
  end: '</MultiGeometry></Placemark>\n',
});

const formatFind = (find: ExportedFind, source: ExportSource): string =>
  buildXml({
    Placemark: {
      ...describePlacemark(getFindTitle(find, source), [
        toLocalDateAndTime(find.foundAt).join(' '),
        find.eventName,
        getGridReference(find),
        find.notes,
      ]),
      Style: {
        IconStyle: {
          color: toKmlColor(find.markerColor),
          Icon: { href: FIND_ICON_URL },
          hotSpot: { '@x': 0.5, '@y': 0 },
        },
        BalloonStyle,
      },
      Point: { coordinates: formatPosition(toPosition(find)) },
    },
  });

/** KML 2.2, in the app's colors. */
export const writeKml: ExportWriter = async (source, writeText) => {
  const { labels } = source;
  const geometry = createGeometryWriter(source, SYNTAX, writeText);
  await writeText(
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>` +
      buildXml({ name: source.name, open: 1, Style: SHARED_STYLES }),
  );
  await geometry.writePolygons(
    delimitPlacemark('boundary', labels.boundary, [source.landName]),
    source.boundary,
  );
  const { areaM2, polygons } = await source.readFootprint();
  await geometry.writePolygons(
    delimitPlacemark('footprint', labels.footprint, [
      source.name,
      `${Math.round(areaM2)} m²`,
    ]),
    polygons,
  );
  await writeText(`<Folder>${buildXml({ name: labels.tracks })}`);
  for (const { event, pass } of listPasses(source)) {
    await geometry.writeTrack(
      delimitPlacemark('track', getPassTitle(event, pass, source), [
        event.date,
      ]),
      pass,
    );
  }
  await writeText(`</Folder>\n<Folder>${buildXml({ name: labels.finds })}`);
  await source.readFinds(find => writeText(formatFind(find, source)));
  await writeText('</Folder>\n</Document></kml>\n');
};
