export const map = {
  failures: {},
};
