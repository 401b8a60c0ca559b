import { sortBy } from 'es-toolkit/array';
import { sum } from 'es-toolkit/math';

/** The three areas of `COVERAGE_PARTS` add up to `boundaryAreaM2`. */
export type BoundaryCoverage = {
  boundaryAreaM2: number;
  coveredAreaM2: number;
  gapAreaM2: number;
  uncoveredAreaM2: number;
};

/** The diameter of the circle that fits into an uncovered region. */
export const MIN_REGION_WIDTH_M = 5;

export const COVERAGE_PARTS = ['covered', 'gap', 'uncovered'] as const;
export type CoveragePart = (typeof COVERAGE_PARTS)[number];

/** Sums of clipped areas differ from the boundary's own area by less than this. */
const ROUNDING_ERROR_M2 = 0.2;

/** `searchedAreaM2` is the ground inside the boundary that belongs to no uncovered region. */
export const createBoundaryCoverage = ({
  boundaryAreaM2,
  ...sums
}: {
  boundaryAreaM2: number;
  coveredAreaM2: number;
  searchedAreaM2: number;
}): BoundaryCoverage => {
  const limitArea = (areaM2: number): number =>
    areaM2 > boundaryAreaM2 - ROUNDING_ERROR_M2 ? boundaryAreaM2 : areaM2;
  const coveredAreaM2 = limitArea(sums.coveredAreaM2);
  const searchedAreaM2 = Math.max(
    coveredAreaM2,
    limitArea(sums.searchedAreaM2),
  );
  return {
    boundaryAreaM2,
    coveredAreaM2,
    gapAreaM2: searchedAreaM2 - coveredAreaM2,
    uncoveredAreaM2: boundaryAreaM2 - searchedAreaM2,
  };
};

/** Whole percentages that add up to 100, by the largest remainder method. */
export const getCoveragePercentages = (
  coverage: BoundaryCoverage,
): Record<CoveragePart, number> => {
  const getExact = (part: CoveragePart): number =>
    (100 * coverage[`${part}AreaM2`]) / coverage.boundaryAreaM2;
  const percentages = {
    covered: Math.floor(getExact('covered')),
    gap: Math.floor(getExact('gap')),
    uncovered: Math.floor(getExact('uncovered')),
  };
  sortBy(
    COVERAGE_PARTS.map(part => ({ part, deficit: -(getExact(part) % 1) })),
    ['deficit'],
  )
    .slice(0, 100 - sum(Object.values(percentages)))
    .forEach(({ part }) => percentages[part]++);
  return percentages;
};
