/** Every coded error, with its HTTP status and its usual words. */
const CATALOGUE = {
  invalid: [400, 'That request is not valid.'],
  limit_reached: [400, 'That is more than the limit allows.'],
  off_scale: [400, 'That value is not a step of the scale.'],
  has_ratings: [400, 'A skill that has ratings cannot change its kind. Add a new one beside it.'],
  no_skills: [400, 'Add at least one skill before opening the tryout.'],
  bad_status: [400, 'A tryout goes from Draft to Open to Closed, and can be reopened.'],
  bad_reset_code: [400, 'That code is wrong or has expired.'],
  unauthorized: [401, 'Sign in again.'],
  wrong_credentials: [401, 'Wrong email or password'],
  not_member: [403, 'You are not a member of this league.'],
  not_owner: [403, 'Only the league’s owner can do that.'],
  owner_stays: [403, 'The owner cannot be removed from the league.'],
  other_league: [403, 'That belongs to another league.'],
  tryout_draft: [403, 'This tryout is still a draft. The owner must open it before scoring.'],
  tryout_closed: [403, 'This tryout is closed.'],
  not_found: [404, 'That was not found.'],
  deleted: [404, 'That has been deleted.'],
  unknown_code: [404, 'Unknown code'],
  exists: [409, 'That already exists.'],
  email_taken: [409, 'An account with this email already exists.'],
  confirm_scale: [409, 'This tryout has ratings. Confirm the change of scale.'],
  not_deleted: [409, 'Only what is in Recently deleted can be erased.'],
  unknown_scale: [409, 'This was rated on a scale that the league has not saved.'],
  unknown_cursor: [409, 'The server has been restored from a backup.'],
  update_needed: [409, 'Update needed. This app is older than the server.'],
  server_outdated: [409, 'The server is older than this app. Its host must update it.'],
  code_expired: [410, 'Code expired'],
  too_large: [413, 'That request is too large.'],
  too_many: [429, 'Too many tries. Wait a few minutes, then try again.'],
  internal: [500, 'Something went wrong on the server.'],
  unavailable: [503, 'The server is not ready. Try again in a moment.'],
} as const;

export type ErrorCode = keyof typeof CATALOGUE;

/** An error as it travels and is stored. */
export interface Problem {
  code: ErrorCode;
  message: string;
  /** With `confirm_scale`: how many ratings would not fit. */
  ratings?: number;
  /** With `tryout_closed`: the time in that closing's stamp. */
  closing?: number;
  /** With `code_expired`: the code's league, if the user is in it already. */
  leagueId?: string;
  /** With `not_member`: the commit after which the user left, if the server knows of that. */
  leftAfter?: number;
  /** With `unauthorized`, of a sign-in that has expired: the server has not heard from it since. */
  unusedSince?: number;
  /** With `unauthorized`: the server has a record of the deletion. A restored backup has none. */
  accountDeleted?: true;
  /** The same, of a password reset that ended this sign-in. */
  passwordReset?: true;
  /** The same, of a sign-out. */
  signedOut?: true;
}

export function problem(code: ErrorCode, message: string = CATALOGUE[code][1]): Problem {
  return { code, message };
}

export function statusOf(code: ErrorCode): number {
  return CATALOGUE[code][0];
}

export const ACCOUNT_DELETED: Problem = {
  ...problem('unauthorized', 'This account has been deleted.'),
  accountDeleted: true,
};

export const PASSWORD_RESET: Problem = { ...problem('unauthorized'), passwordReset: true };

export const SIGNED_OUT: Problem = { ...problem('unauthorized'), signedOut: true };

/** A refusal by the rules or the server, as opposed to a fault or a lost connection. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(reason: ErrorCode | Problem, message?: string) {
    const stated = typeof reason === 'string' ? problem(reason, message) : reason;
    super(stated.message);
    this.name = 'Refusal';
    this.problem = stated;
  }
}
