import type { Socket } from 'socket.io';

/** About three seconds of a weak signal. */
const MOST_UNCONFIRMED_CHARACTERS = 16_000;

/**
 * One socket's news. A busy league can make pages faster than a weak link carries them, and a backlog
 * would hold up the device's own requests. So pages stop while too many are unconfirmed, and the
 * device is then told only which leagues moved.
 */
export class Outbox {
  private unconfirmed = 0;
  private isAsking = false;
  private readonly owed = new Set<string>();

  constructor(private readonly socket: Pick<Socket, 'emit'>) {}

  send(leagueId: string, page?: string): void {
    if (this.unconfirmed > MOST_UNCONFIRMED_CHARACTERS) return void this.owed.add(leagueId);
    if (page) this.socket.emit('moved', leagueId, page);
    else this.socket.emit('moved', leagueId);
    this.unconfirmed += leagueId.length + (page?.length ?? 0);
    this.askIfDue();
  }

  private askIfDue(): void {
    const sent = this.unconfirmed;
    if (this.isAsking || sent < MOST_UNCONFIRMED_CHARACTERS / 2) return;
    this.isAsking = true;
    this.socket.emit('confirm', () => {
      this.isAsking = false;
      this.unconfirmed -= sent;
      const owed = [...this.owed];
      this.owed.clear();
      for (const leagueId of owed) this.send(leagueId);
      this.askIfDue();
    });
  }
}
