import type { Session } from '@/core/account';
import { watchSignalLoss, watchWakeUps } from '@/device/connectivity';
import { clearSession, loadSession, saveSession, watchSession } from '@/device/sessionStore';
import { Client } from '@/sync/client';
import type { Environment } from '@/sync/environment';
import { Signal } from '@/sync/signal';
import { SerialQueue } from '@/sync/storage/serialQueue';

export type SessionState =
  | { phase: 'loading' }
  /** The device could not be read. That is not the same as signed out, or as nothing waiting. */
  | { phase: 'unreadable' }
  /** `expiredEmail` says whose session the server ended, if that is why. */
  | { phase: 'signedOut'; expiredEmail?: string }
  | { phase: 'signedIn'; client: Client };

/** Knows who is signed in, and keeps exactly one running `Client` for them. */
export class SessionKeeper {
  readonly changed = new Signal();
  state: SessionState = { phase: 'loading' };
  private readonly lane = new SerialQueue();

  constructor(readonly env: Environment) {}

  /** Returns how to stop. */
  start(): () => void {
    void this.restore();
    // The network's own reports are often wrong, so either one only makes the loop try.
    const trySync = (): void => void this.client()?.syncNow();
    const stops = [
      watchWakeUps(trySync),
      watchSignalLoss(trySync),
      watchSession(() => void this.restore()),
    ];
    return () => {
      for (const stop of stops) stop();
      void this.lane.run(async () => this.client()?.close());
    };
  }

  /** Opens whatever sign-in the device has stored. */
  restore(): Promise<void> {
    return this.lane.run(async () => {
      try {
        await this.client()?.close();
        const session = await loadSession();
        if (!session) return this.show({ phase: 'signedOut' });
        this.run(await Client.open(this.env, session));
      } catch (error) {
        this.env.reportFault(error);
        this.show({ phase: 'unreadable' });
      }
    });
  }

  async enter(session: Session): Promise<void> {
    await saveSession(session);
    await this.restore();
  }

  async signOut(): Promise<void> {
    await this.client()?.signOut().catch(this.env.reportFault);
    await this.leave();
  }

  async deleteAccount(): Promise<void> {
    await this.client()?.deleteAccount();
    await this.leave();
  }

  private client(): Client | undefined {
    return this.state.phase === 'signedIn' ? this.state.client : undefined;
  }

  private run(client: Client): void {
    client.notices.subscribe(({ type }) => {
      if (type === 'sessionEnded') void this.leave(client.user.email);
    });
    this.show({ phase: 'signedIn', client });
    client.start();
  }

  private leave(expiredEmail?: string): Promise<void> {
    return this.lane.run(async () => {
      await this.client()?.close();
      await clearSession().catch(this.env.reportFault);
      await import('@/device/files')
        .then((files) => files.clearSharedFiles())
        .catch(this.env.reportFault);
      this.show({ phase: 'signedOut', expiredEmail });
    });
  }

  private show(state: SessionState): void {
    this.state = state;
    this.changed.emit();
  }
}
