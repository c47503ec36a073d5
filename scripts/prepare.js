// npm runs `prepare` after every install in a clone, where a build would only be a wait. It is also
// the one script run for an install by git URL, which npm marks with this variable.
if (process.env._PACOTE_NO_PREPARE_) {
  process.argv[2] = 'build';
  require('./run');
}
