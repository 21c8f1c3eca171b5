import type { stamps as english } from '../en/stamps';

export const stamps: typeof english = {
  failures: {},
};
