export const recording = {
  failures: {},
};
