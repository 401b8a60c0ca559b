import { chunk, groupBy, uniq } from 'es-toolkit/array';
import type { Position } from 'geojson';
import type { StreamedFootprint } from '../../formats/export-source';
import { mapInSteps } from '../../geometry/computation';
import type { ComputationRunner } from '../../geometry/computation';
import { unionTiles } from '../../geometry/footprint/footprint-tiles';
import { EXACT_DECIMAL_COUNT, toPositions } from '../../geometry/multi-polygon';
import { getTileKey } from '../../geometry/tile-grid';
import type {
  FootprintTile,
  TileIndex,
  TileReader,
} from '../../geometry/types';
import { TILE_PAGE_SIZE } from '../storage/tile-queries';
import { unpackChain } from './ring-tracing';
import type { ChainRing } from './ring-tracing';
import { createTileDissolver } from './tile-dissolver';

/** `readers` are those that have a tile in the cell. */
type Cell = TileIndex & { readers: TileReader[] };

const listCells = async (
  readers: TileReader[],
  runComputation: ComputationRunner,
): Promise<Cell[]> => {
  const cells = new Map<string, Cell>();
  for (const reader of readers) {
    const addCell = ({ x, y }: TileIndex): void => {
      const key = getTileKey({ x, y });
      cells.set(key, {
        x,
        y,
        readers: [...(cells.get(key)?.readers ?? []), reader],
      });
    };
    await runComputation(
      mapInSteps(await reader.listTiles(), () => 1, addCell),
    );
  }
  return Array.from(cells.values());
};

/** The tiles of each cell that has any. */
const readCells = async (cells: Cell[]): Promise<FootprintTile[][]> => {
  const tiles: FootprintTile[] = [];
  for (const reader of uniq(cells.flatMap(cell => cell.readers))) {
    tiles.push(
      ...(await reader.readTiles(
        cells.filter(cell => cell.readers.includes(reader)),
      )),
    );
  }
  return Object.values(groupBy(tiles, getTileKey));
};

function* streamRing(ring: ChainRing): Generator<Position[]> {
  for (const [index, chain] of ring.entries()) {
    yield toPositions(
      unpackChain(chain).slice(index === 0 ? 0 : 1),
      EXACT_DECIMAL_COUNT,
    );
  }
}

/** The union of `readers`, without tile seams. `onTilesRead` receives the fraction of all tiles that each page is. */
export const readStreamedFootprint = async (
  readers: TileReader[],
  runComputation: ComputationRunner,
  onTilesRead: (fraction: number) => void,
): Promise<StreamedFootprint> => {
  const { addTile, tracePolygons } = createTileDissolver();
  const cells = await listCells(readers, runComputation);
  let areaM2 = 0;
  for (const page of chunk(cells, TILE_PAGE_SIZE)) {
    for (const tiles of await readCells(page)) {
      const tile = await runComputation(unionTiles(tiles));
      areaM2 += tile.areaM2;
      await runComputation(addTile(tile));
    }
    onTilesRead(page.length / cells.length);
  }
  const polygons = await runComputation(tracePolygons());
  return {
    areaM2,
    polygons: polygons.map(rings => rings.map(ring => () => streamRing(ring))),
  };
};
