import type { Preferences } from './preferences';

const RECORD = 'clock';

interface Correction {
  offset: number;
  /** The server's last known time. A clock that jumps back cannot take stamps below it. */
  floor: number;
  /** The latest stamp that the server has accepted. It is past `floor` once that clock has gone back. */
  peak?: number;
}

/** The device's time, corrected by the server's. */
export class Clock {
  private calls = 0;
  private lastAnswered = 0;

  constructor(
    private readonly deviceNow: () => number,
    private readonly records: Preferences,
  ) {}

  now(): number {
    const { offset, floor } = this.current();
    return Math.max(this.deviceNow() + offset, floor);
  }

  /** The server's last known time. Things expire by this, which a jump of the clock cannot move. */
  lastHeard(): number {
    return this.current().floor;
  }

  /** Nothing that the server has accepted from this device has a later stamp. */
  peak(): number {
    return this.current().peak ?? 0;
  }

  noteAccepted(at: number): void {
    if (at > this.peak()) this.records.set(RECORD, { ...this.current(), peak: at });
  }

  /** Makes a call, and learns the server's time from its answer. */
  async learnFrom<Answer extends { serverTime: string }>(
    call: () => Promise<Answer>,
  ): Promise<Answer> {
    const sentAt = this.deviceNow();
    const number = ++this.calls;
    const answer = await call();
    // A slow answer must not undo what a later call has taught.
    if (number < this.lastAnswered) return answer;
    this.lastAnswered = number;
    const floor = Date.parse(answer.serverTime);

    // The server read its clock between sending and receiving. An offset that fits is left alone,
    // so that one slow answer does not spoil a good one.
    const least = floor - this.deviceNow();
    const { offset: before } = this.current();
    const fits = before >= least && before <= floor - sentAt;
    this.records.set(RECORD, { offset: fits ? before : least, floor, peak: this.peak() });
    return answer;
  }

  private current(): Correction {
    return this.records.get<Correction>(RECORD) ?? { offset: 0, floor: 0 };
  }
}
