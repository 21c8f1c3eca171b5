export const walk = {
  failures: {},
};
