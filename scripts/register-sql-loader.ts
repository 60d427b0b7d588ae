import { readFileSync } from 'node:fs';

// The app imports its migrations through a Babel plugin, which tsx does not run.
require.extensions['.sql'] = (sqlModule, path) => {
  sqlModule.exports = readFileSync(path, 'utf8');
};
