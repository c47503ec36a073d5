import { loadFilesOf } from './lazyFiles.web';

declare const __r: { importAll(moduleId: number): unknown };

/** What `import()` calls in a web build, in place of Expo's own: see metro.config.js. */
module.exports = async (moduleId: number): Promise<unknown> => {
  await loadFilesOf(moduleId);
  return __r.importAll(moduleId);
};
