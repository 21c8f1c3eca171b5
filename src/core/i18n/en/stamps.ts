export const stamps = {
  failures: {},
};
