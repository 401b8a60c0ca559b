import type { DiscardFlag } from '../../services/files/file-dependencies';

export const createMemoryDiscardFlag = (): DiscardFlag => {
  let value = false;
  return {
    readValue: async () => value,
    writeValue: async isSet => {
      value = isSet;
    },
  };
};
