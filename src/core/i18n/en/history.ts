export const history = {
  failures: {},
};
