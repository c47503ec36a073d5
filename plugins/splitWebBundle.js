// Expo puts whatever two lazy imports share into one chunk, which is larger than the whole first
// screen and comes before any of them. This cuts the same modules into files by who needs them.
const { createHash } = require('node:crypto');
const { parse, relative } = require('node:path');

/** Shared code smaller than this is repeated in each file that needs it, to save a request. */
const OWN_FILE_CHARACTERS = 12_000;
const ID_RANGE = 100_000;
/** Every signed-in start needs these two lazy imports, so all that they need is one file. */
const SIGNED_IN = /[\\/](app.shell.SignedIn\.tsx|sync.client\.ts)$/;

const md5 = (text) => createHash('md5').update(text).digest('hex');
const codeOf = (module) => module.output[0].data.code;
const isLazy = (dependency) => Boolean(dependency.data.data.asyncType);
const isLibrary = (path) => path.includes('node_modules');

/** Ids come from paths, so a file whose modules are unchanged keeps its name in the next build. */
function moduleIds(paths, root) {
  const ids = new Map();
  const taken = new Set();
  for (const path of paths.sort()) {
    let id = parseInt(md5(relative(root, path)).slice(0, 8), 16) % ID_RANGE;
    while (taken.has(id)) id++;
    taken.add(id);
    ids.set(path, id);
  }
  return ids;
}

/** The module at `start`, and all that it can require without waiting. */
function reach(modules, start) {
  const found = new Set([start]);
  for (const path of found) {
    for (const dependency of modules.get(path).dependencies.values()) {
      if (dependency.absolutePath && !isLazy(dependency)) found.add(dependency.absolutePath);
    }
  }
  return found;
}

/** Groups the modules that the start does not need by the lazy imports that do. */
function groupByUsers(modules, lazyImports, atStart) {
  const usersOf = new Map();
  for (const user of lazyImports) {
    for (const path of reach(modules, user)) {
      if (!atStart.has(path)) usersOf.set(path, [...(usersOf.get(path) ?? []), user]);
    }
  }
  const groups = new Map();
  for (const [path, users] of usersOf) {
    const isSignedIn = users.some((user) => SIGNED_IN.test(user));
    const key = isSignedIn ? 'signedIn' : [isLibrary(path), ...users].join();
    const name = isSignedIn ? key : users.length > 1 ? 'shared' : parse(users[0]).name;
    if (!groups.has(key)) groups.set(key, { name, users: new Set(), paths: [] });
    for (const user of users) groups.get(key).users.add(user);
    groups.get(key).paths.push(path);
  }
  return groups.values();
}

/** Returns the scripts of a web build, as the artifacts that `expo export` writes. */
module.exports = function splitWebBundle(entry, preModules, { dependencies: modules }, options) {
  const ids = moduleIds([...modules.keys()], options.projectRoot);
  const artifacts = [];

  function define(path) {
    const module = modules.get(path);
    const needs = [...module.dependencies.values()].map((each) => ids.get(each.absolutePath));
    const code = codeOf(module);
    return `${code.slice(0, code.lastIndexOf(')'))},${ids.get(path)},${JSON.stringify(needs)});`;
  }

  function emit(name, lines, isAsync) {
    const source = lines.join('\n');
    const filename = `scripts/${name}-${md5(source)}.js`;
    artifacts.push({ type: 'js', filename, originFilename: name, source, metadata: { isAsync } });
    return `/${filename}`;
  }

  const atStart = reach(modules, entry);
  const lazyImports = new Map(
    [...modules.values()]
      .flatMap((module) => [...module.dependencies.values()])
      .filter((each) => isLazy(each) && each.absolutePath && !atStart.has(each.absolutePath))
      .map(({ absolutePath }) => [absolutePath, { lines: [], files: [] }]),
  );

  const files = [];
  for (const { name, users, paths } of groupByUsers(modules, lazyImports.keys(), atStart)) {
    const lines = paths.sort().map(define);
    if (lines.join('').length < OWN_FILE_CHARACTERS) {
      for (const user of users) lazyImports.get(user).lines.push(...lines);
    } else {
      for (const user of users) lazyImports.get(user).files.push(files.length);
      files.push(emit(name, lines, true));
    }
  }
  const byModule = {};
  for (const [path, needed] of lazyImports) {
    byModule[ids.get(path)] = needed.files;
    if (needed.lines.length === 0) continue;
    needed.files.push(files.length);
    files.push(emit(parse(path).name, needed.lines, true));
  }

  const first = [...atStart].sort();
  const run = [...options.runBeforeMainModule.filter((path) => atStart.has(path)), entry];
  emit('libraries', [...preModules.map(codeOf), ...first.filter(isLibrary).map(define)], false);
  emit(
    'index',
    [
      `globalThis.__lazyFiles=${JSON.stringify({ files, byModule })};`,
      ...first.filter((path) => !isLibrary(path)).map(define),
      ...run.map((path) => `__r(${ids.get(path)});`),
    ],
    false,
  );
  return artifacts;
};
