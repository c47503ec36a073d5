// npm runs `prepare` after every install in a clone, where a build would only be a wait. It is also
// the one script run for an install by git URL, which npm marks with this variable.
if (process.env._PACOTE_NO_PREPARE_) {
  if (process.env.npm_config_global === 'true') {
    // npm passes --global on to its own install in this clone, and the two then overwrite each other.
    console.error('Install from git without --global, or install the tarball from `npm pack`.');
    process.exit(1);
  }
  process.argv[2] = 'build';
  require('./run');
}
