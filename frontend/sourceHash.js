const { hash } = require('node:crypto');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');

const FOLDERS = ['../contract/src', 'app', 'src', 'public'];
const FILES = ['../package-lock.json', 'app.config.ts', 'babel.config.js', 'index.ts', 'metro.config.js'];

/** Changes whenever anything that goes into the app does. */
function sourceHash() {
  const names = FOLDERS.flatMap((folder) =>
    readdirSync(join(module.path, folder), { recursive: true }).map((name) => join(folder, name)),
  );
  const sources = [...names.sort(), ...FILES]
    .filter((name) => statSync(join(module.path, name)).isFile())
    .map((name) => name + readFileSync(join(module.path, name), 'utf8'));
  return hash('md5', sources.join());
}

module.exports = { sourceHash };
