export const lines = {
  failures: {},
};
