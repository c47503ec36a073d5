// Runs scripts/<name>.ts. Plain JavaScript, since on a fresh clone nothing else can run yet.
const { spawnSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const root = join(__dirname, '..');
const stamp = join(root, 'node_modules', '.lockfile-hash');
const claim = join(root, 'build', 'installing.pid');
const lockfileHash = createHash('sha256')
  .update(fs.readFileSync(join(root, 'package-lock.json')))
  .digest('hex');

const read = (path) => (fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : '');

/** Two copies that start at once must not both write to node_modules. */
function claimInstall() {
  fs.mkdirSync(join(root, 'build'), { recursive: true });
  try {
    fs.writeFileSync(claim, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  try {
    const holder = Number(read(claim));
    if (holder === process.pid) return true;
    process.kill(holder, 0);
  } catch {
    fs.rmSync(claim, { force: true });
  }
  return false;
}

function install() {
  // npm writes this file last, so without it whatever is there was cut short.
  const verb = fs.existsSync(join(root, 'node_modules', '.package-lock.json'))
    ? 'install --no-save'
    : 'ci';
  const command = `npm ${verb} --include=dev --ignore-scripts --no-audit --no-fund`;
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0)
    throw new Error('The dependencies could not be installed. npm says why, above.');
  fs.rmSync(stamp, { force: true });
  fs.writeFileSync(stamp, lockfileHash);
}

/** A range is ^x.y.z or >=x.y.z. */
function admitsThisNode(range) {
  const { node } = process.versions;
  const oldest = range.replace(/^\D+/, '');
  if (range.startsWith('^') && parseInt(node) !== parseInt(oldest)) return false;
  return node.localeCompare(oldest, 'en', { numeric: true }) >= 0;
}

async function main() {
  const ranges = require('../package.json').engines.node.split(' || ');
  if (!ranges.some(admitsThisNode)) {
    throw new Error(`This needs Node.js ${ranges.join(' or ')}, and found ${process.version}.`);
  }
  if (read(stamp) !== lockfileHash) {
    console.error('› Installing dependencies');
    while (!claimInstall()) await sleep(500);
    try {
      if (read(stamp) !== lockfileHash) install();
    } finally {
      fs.rmSync(claim, { force: true });
    }
  }
  const [name] = process.argv.splice(2, 1);
  require('tsx/cjs');
  await require(`./${name}.ts`).default();
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
