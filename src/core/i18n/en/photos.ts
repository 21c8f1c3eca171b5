export const photos = {
  failures: {},
};
