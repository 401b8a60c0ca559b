import { round } from 'es-toolkit/math';
import { processColor } from 'react-native';
import { getBandAlpha } from '../../../geometry/rendering/shapes';
import type { CoverageBand } from '../../../geometry/rendering/shapes';

/** The fill of a chunk of `band` in a layer whose fully covered ground has `fillColor`. */
export const getBandColor = (
  fillColor: string | undefined,
  band: CoverageBand,
): string => {
  const argb = new DataView(new ArrayBuffer(4));
  argb.setUint32(0, Number(processColor(fillColor)));
  const [alpha, red, green, blue] = new Uint8Array(argb.buffer);
  return `rgba(${red}, ${green}, ${blue}, ${round(getBandAlpha(alpha / 255, band), 2)})`;
};
