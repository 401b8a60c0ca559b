import { isEqual } from 'es-toolkit/predicate';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

/** Returns the previous object while `value` is deeply equal to it. */
export const useStableValue = <Value>(value: Value): Value => {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(stableValue, value)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
};

/** Returns one function for the component's lifetime that calls the latest `callback`. */
export const useStableCallback = <Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): ((...args: Args) => Result) => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
};
