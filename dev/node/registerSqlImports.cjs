// Gives scripts that run through tsx the same `.sql` imports that Babel gives the app.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
