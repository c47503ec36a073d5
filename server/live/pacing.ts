/** How many nudges a quiet league sends at once. */
const BURST = 30;
/** A busy league goes round its members in this time or, if they are few, sooner. */
const ROUND_MS = 1000;

type Nudge = (leagueId: string, userIds: string[]) => void;

interface Line {
  /** Who has yet to hear of the latest commit, longest wait first. */
  owed: Set<string>;
  spare: number;
}

/**
 * Every nudge brings a pull, so 30 coaches tapping at once would cost 30 pulls a tap. This passes
 * nudges on at once while a league is quiet, and one member at a time while it is busy. Each member
 * is still told after every commit. `tell` never gets an empty list, which socket.io takes for "all".
 */
export function paced(tell: Nudge): Nudge {
  const lines = new Map<string, Line>();

  function spend(leagueId: string, line: Line): void {
    const due = [...line.owed].slice(0, line.spare);
    for (const userId of due) line.owed.delete(userId);
    line.spare -= due.length;
    if (due.length > 0) tell(leagueId, due);
  }

  function open(leagueId: string, burst: number): Line {
    const line = { owed: new Set<string>(), spare: burst };
    const refill = setInterval(() => {
      line.spare += 1;
      spend(leagueId, line);
      if (line.spare < burst) return;
      clearInterval(refill);
      lines.delete(leagueId);
    }, ROUND_MS / burst).unref();
    lines.set(leagueId, line);
    return line;
  }

  return (leagueId, audience) => {
    const line = lines.get(leagueId) ?? open(leagueId, Math.max(BURST, audience.length));
    for (const userId of audience) line.owed.add(userId);
    spend(leagueId, line);
  };
}
