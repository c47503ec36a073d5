/** Every stated limit. Text limits count UTF-16 units, as text fields do. */
export const LIMITS = {
  name: 60,
  /** Of an event too. */
  skillName: 120,
  /** Room for a colour and a number: "Neon Yellow 1021". */
  bib: 16,
  ageGroup: 120,
  label: 40,
  guidance: 1000,
  rubricText: 500,
  unit: 12,
  attempts: 5,
  /** The largest measure, above or below zero. */
  measureValue: 1_000_000,
  choices: 20,
  /** Of a skill's removed choices, only the latest are still taken from offline coaches. */
  choicesRemembered: 200,
  athleteNotes: 1000,
  extraColumns: 5,
  extraText: 1000,
  note: 500,
  email: 254,
  minPassword: 8,
  maxPassword: 256,
  firstBirthYear: 1990,
  firstTryoutYear: 1990,
  lastTryoutYear: 2099,
  scaleValue: 100,
  scaleSteps: 20,
  scaleChanges: 200,
  weight: 100,
  eventsPerTryout: 50,
  skillsPerTryout: 300,
  ageGroupsPerTryout: 200,
  pickedAthletes: 10_000,
  /** On the roster, when a tryout closes and keeps a copy of it. */
  athletesKept: 20_000,
  /** Of one coach's check-ins of one athlete at one tryout, only the latest are kept. */
  checkInsKept: 20,
  leftOutPerTryout: 1000,
  combinedTryouts: 20,
  /** Rows that are merged into one athlete. */
  mergedAthletes: 200,
  /** In one league, until they are erased. */
  walkUpsPerCoach: 2000,
  walkUpsPerCoachAndBib: 20,
  tryoutsPerLeague: 200,
  membersPerLeague: 200,
  /** Athletes, tryouts, events and skills that the owner has ever made, since an erased one leaves a tombstone. */
  entitiesPerLeague: 100_000,
  leaguesPerAccount: 500,
  /** Across the leagues that one account owns: for the owner, and as much again for all its coaches. */
  setupMegabytes: 64,
  ratingsMegabytes: 1000,
  /** One coach may use one of this many shares of that. */
  coachShares: 10,
  /** Older invites are forgotten. */
  invitesKept: 1000,
  /** An older cursor is taken on trust. */
  commitsKept: 100_000,
  receiptDays: 90,
  /** How long a delete can be undone. */
  deletedDays: 30,
  /** For changes of scale that come without a choice, and changes of kind. */
  ratingsCheckedPerRequest: 5_000_000,
  /** A large tryout's ids would not fit in one of MongoDB's 16 MB commands. */
  rowsPerDelete: 5000,
  changesPerRequest: 5000,
  leaguesPerRequest: 100,
  bytesPerRequest: 4 * 1024 * 1024,
  rosterRows: 5000,
  rosterColumns: 500,
  columnChoices: 10,
  rosterBytes: 2 * 1024 * 1024,
} as const;
