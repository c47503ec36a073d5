export const SHARE_FAILED = 'The file could not be shared. Free some space, then try again.';
