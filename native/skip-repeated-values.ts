/** Wraps `listener` so that it receives a value only if it differs from the previous one. */
export const skipRepeatedValues = <Value>(
  listener: (value: Value) => void,
  initialValue?: Value,
): ((value: Value) => void) => {
  let previousValue = initialValue;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
};
