export const settings = {
  failures: {},
};
