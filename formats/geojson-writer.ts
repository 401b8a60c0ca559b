import type { Geometry } from 'geojson';
import { getGridReference } from '../models/grid-reference';
import { getCountedInterval } from '../models/pass-duration';
import { getFindTitle, getPassTitle, listPasses } from './export-source';
import type { ExportWriter, WriteText } from './export-source';
import { createGeometryWriter, toPosition } from './geometry-writer';
import type { Delimiters, GeometrySyntax } from './geometry-writer';

const ARRAY: Delimiters = { start: '[', end: ']' };

const SYNTAX: GeometrySyntax = {
  separator: ',',
  position: ARRAY,
  line: ARRAY,
  polygon: ARRAY,
  outerRing: ARRAY,
  hole: ARRAY,
};

/** The delimiters of the members of the feature's `coordinates`. */
const delimitFeature = (
  type: Geometry['type'],
  properties: object,
): Delimiters => ({
  start: `{"type":"Feature","properties":${JSON.stringify(properties)},"geometry":{"type":"${type}","coordinates":[`,
  end: ']}}',
});

/** An RFC 7946 FeatureCollection. The `kind` property of a feature names the entity. */
export const writeGeoJson: ExportWriter = async (source, writeText) => {
  const { labels } = source;
  let featureCount = 0;
  const startFeature: WriteText = text =>
    writeText((featureCount++ === 0 ? '\n' : ',\n') + text);
  const geometry = createGeometryWriter(
    source,
    SYNTAX,
    writeText,
    startFeature,
  );

  await writeText(
    `{"type":"FeatureCollection","name":${JSON.stringify(source.name)},"features":[`,
  );
  await geometry.writePolygons(
    delimitFeature('MultiPolygon', { kind: 'boundary', name: labels.boundary }),
    source.boundary,
  );
  const { areaM2, polygons } = await source.readFootprint();
  await geometry.writePolygons(
    delimitFeature('MultiPolygon', {
      kind: 'footprint',
      name: labels.footprint,
      coveredAreaM2: areaM2,
    }),
    polygons,
  );
  for (const { event, pass } of listPasses(source)) {
    await geometry.writeTrack(
      delimitFeature('MultiLineString', {
        kind: 'track',
        name: getPassTitle(event, pass, source),
        event: event.name,
        date: event.date,
        pass: pass.index,
        ...getCountedInterval(pass, Date.parse(source.exportedAt)),
        swathM: event.swathM,
        distanceM: pass.distanceM,
      }),
      pass,
    );
  }
  await source.readFinds(find => {
    const { start, end } = delimitFeature('Point', {
      kind: 'find',
      name: getFindTitle(find, source),
      event: find.eventName,
      findNumber: find.findNumber,
      findType: find.type,
      label: find.customLabel,
      notes: find.notes,
      foundAt: find.foundAt,
      gridReference: getGridReference(find),
      accuracyM: find.accuracyM,
    });
    return startFeature(start + toPosition(find).join(',') + end);
  });
  await writeText('\n]}\n');
};
