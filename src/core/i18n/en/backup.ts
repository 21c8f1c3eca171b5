export const backup = {
  failures: {},
};
