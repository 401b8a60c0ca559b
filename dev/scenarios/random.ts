import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = {
  getUniform: (min: number, max: number) => number;
  /** Normally distributed around 0. */
  getNormal: (standardDeviation: number) => number;
};

export const createRandom = (seed: number): Random => {
  const generator = xoroshiro128plus(seed);
  // The first outputs of consecutive seeds are correlated.
  generator.jump();
  return {
    getUniform: (min, max) => min + (max - min) * uniformFloat64(generator),
    getNormal: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - uniformFloat64(generator))) *
      Math.cos(2 * Math.PI * uniformFloat64(generator)),
  };
};
