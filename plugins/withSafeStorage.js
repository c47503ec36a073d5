const { readFile, rm, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withDangerousMod, withGradleProperties } = require('expo/config-plugins');

const OPENER =
  'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';
const MENDS = [
  [
    /if \(tries > 0\) \{\s*deleteDatabase\(\);\s*\}/,
    '// Never deleted: it holds changes that have not been sent.',
  ],
  [
    /if \(mDb == null\) \{\s*throw lastSQLiteException;\s*\}/,
    'if (mDb == null || !mDb.isOpen()) return false;',
  ],
];

/** Raises the limit from 6 MB, which one large tryout can fill. */
function withLimit(config, megabytes) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return gradle;
  });
}

/**
 * The library answers one failed open by deleting its database, and a second by throwing, which ends
 * the app. Mended, it tries twice and then rejects the call. Its other store, on Room, would leave
 * the old file behind, names and all.
 */
function withoutDeleting(config) {
  return withDangerousMod(config, [
    'android',
    async (android) => {
      const path = join(android.modRequest.projectRoot, OPENER);
      let mended = await readFile(path, 'utf8');
      for (const [fault, mend] of MENDS) mended = mended.replace(fault, mend);
      if (!MENDS.every(([, mend]) => mended.includes(mend))) {
        throw new Error(
          `AsyncStorage has changed. Check that a failed open neither deletes nor throws: ${path}`,
        );
      }
      // A package manager may share the file with other projects, by a link.
      await rm(path);
      await writeFile(path, mended);
      return android;
    },
  ]);
}

/** Makes AsyncStorage on Android fit to hold the queue. */
module.exports = (config, { megabytes }) => withoutDeleting(withLimit(config, megabytes));
