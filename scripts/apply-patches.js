const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// The patches change phone libraries only, so a server install (--omit=dev) does not need them.
if (existsSync('node_modules/patch-package/package.json')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
