/** Every stated limit. Text limits count UTF-16 units, as text fields do. */
export const LIMITS = {
  name: 60,
  bib: 12,
  ageGroup: 40,
  label: 40,
  guidance: 160,
  athleteNotes: 1000,
  note: 500,
  email: 254,
  minPassword: 8,
  maxPassword: 256,
  firstBirthYear: 1990,
  scaleValue: 100,
  scaleSteps: 20,
  scaleChanges: 200,
  weight: 100,
  eventsPerTryout: 50,
  skillsPerTryout: 300,
  tryoutsPerLeague: 200,
  membersPerLeague: 200,
  /** Athletes, tryouts, events and skills ever made, since a deleted one leaves a marker. */
  entitiesPerLeague: 100_000,
  leaguesPerAccount: 500,
  /** Older invites are forgotten. */
  invitesKept: 1000,
  /** An older cursor is taken on trust. */
  commitsKept: 100_000,
  receiptDays: 90,
  /** For confirmed deletes and changes of scale. */
  ratingsCheckedPerRequest: 5_000_000,
  changesPerRequest: 5000,
  leaguesPerRequest: 100,
  bytesPerRequest: 4 * 1024 * 1024,
  rosterRows: 5000,
  rosterColumns: 500,
  rosterBytes: 2 * 1024 * 1024,
} as const;
