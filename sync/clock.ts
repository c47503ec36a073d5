import type { Preferences } from './preferences';

const PREFERENCE = 'clock';
const SAVE_EVERY_MS = 60_000;

interface Correction {
  offset: number;
  /** The server's last known time. A clock that jumps back cannot take stamps below it. */
  floor: number;
}

/** The device's time, corrected by the server's. */
export class Clock {
  private correction: Correction | undefined;

  constructor(
    private readonly deviceNow: () => number,
    private readonly preferences: Preferences,
  ) {}

  now(): number {
    const { offset, floor } = this.current();
    return Math.max(this.deviceNow() + offset, floor);
  }

  /** The server's last known time. Things expire by this, which a jump of the clock cannot move. */
  lastHeard(): number {
    return this.current().floor;
  }

  /** Makes a call, and learns the server's time from its answer. */
  async learnFrom<Answer extends { serverTime: string }>(
    call: () => Promise<Answer>,
  ): Promise<Answer> {
    const sentAt = this.deviceNow();
    const answer = await call();
    const floor = Date.parse(answer.serverTime);

    // The server read its clock between sending and receiving. An offset that fits is left alone,
    // so that one slow answer does not spoil a good one.
    const least = floor - this.deviceNow();
    const { offset: before } = this.current();
    const fits = before >= least && before <= floor - sentAt;
    this.correction = { offset: fits ? before : least, floor };

    const saved = this.saved();
    const drift = Math.abs(this.correction.offset - saved.offset);
    if (drift > 1000 || Math.abs(floor - saved.floor) > SAVE_EVERY_MS) {
      this.preferences.set(PREFERENCE, this.correction);
    }
    return answer;
  }

  private current(): Correction {
    return this.correction ?? this.saved();
  }

  private saved(): Correction {
    return this.preferences.get<Correction>(PREFERENCE) ?? { offset: 0, floor: 0 };
  }
}
