import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

/** Returns the previous object while `value` is deeply equal to it. */
export const useStableValue = <Value>(value: Value): Value => {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
};
