/** An instant by both of a device's clocks, in milliseconds. */
export interface Moment {
  /** The time of day, which can be set forward or back. */
  wall: number;
  /** A count that nobody can set. It stops while the device sleeps. */
  steady: number;
  /** When this launch of the app first read the clock. The count may start again with each launch. */
  launch: number;
  /** How often the app has been out of sight since then, and so may have slept. */
  absences: number;
}

/** Two clocks that differ by no more than this agree. */
const DRIFT_MS = 250;
/** No drill lasts longer, so a longer time of day comes of a clock that was set, or a forgotten watch. */
const LONGEST_MS = 30 * 60 * 1000;

/** The seconds from a start to a stop, or `undefined` if the clocks cannot be trusted to say. */
export function secondsBetween(start: Moment, stop: Moment): number | undefined {
  const [wall, steady] = [stop.wall - start.wall, stop.steady - start.steady];
  if (start.launch === stop.launch) {
    if (start.absences === stop.absences || Math.abs(wall - steady) <= DRIFT_MS)
      return Math.max(0, steady) / 1000;
    // The device slept, or its clock was set. Sleep only ever puts the time of day ahead.
    return wall > steady && wall <= LONGEST_MS ? wall / 1000 : undefined;
  }
  const isInOrder = start.wall <= stop.launch && stop.launch <= stop.wall;
  return isInOrder && wall <= LONGEST_MS ? wall / 1000 : undefined;
}
