const fs = require('node:fs');
const path = require('node:path');

const { getConfig } = require('expo/config');

const repositoryRoot = path.join(__dirname, '../..');

// Expo reads .env from this directory only, and the map keys are in the root's.
const envPath = path.join(repositoryRoot, '.env');
if (fs.existsSync(envPath)) process.loadEnvFile(envPath);

const { name, slug, scheme, version, platforms, userInterfaceStyle, extra } =
  getConfig(repositoryRoot, { skipPlugins: true }).exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  userInterfaceStyle,
  extra,
};
