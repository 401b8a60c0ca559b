import type { UnitSystem } from '.';
import { createCumulativeRounder } from './pass-rounding';
import { AREA_SCALES } from './units';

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

/** Rounds the parts to whole display units and percentages that add up to the boundary, and to 100. */
export const roundCoverage = (
  coverage: BoundaryCoverage,
  units: UnitSystem = 'metric',
): Record<CoveragePart, { areaM2: number; percent: number }> => {
  const roundArea = createCumulativeRounder(AREA_SCALES[units].smallUnitSize);
  const roundPercent = createCumulativeRounder(1);
  const [covered, gap, uncovered] = COVERAGE_PARTS.map(part => {
    const areaM2 = coverage[`${part}AreaM2`];
    return {
      areaM2: roundArea(areaM2),
      percent: roundPercent((100 * areaM2) / coverage.boundaryAreaM2),
    };
  });
  return { covered, gap, uncovered };
};
