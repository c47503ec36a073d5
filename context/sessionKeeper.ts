import type { Session } from '@/core/accounts/account';
import { watchSignalLoss, watchWakeUps } from '@/device/connectivity';
import { dropInvite, followInvite } from '@/device/inviteLink';
import { clearSession, loadSession, saveSession, watchSession } from '@/device/sessionStore';
import { findingLostAnswers } from '@/sync/api/lostAnswers';
import type { Client } from '@/sync/client';
import type { Environment } from '@/sync/environment';
import { Signal } from '@/sync/signal';
import type { Leaving } from '@/sync/notices';
import { ANY_USER, earlierKeys } from '@/sync/storage/keys';
import { SerialQueue } from '@/sync/storage/serialQueue';
import { SignOuts } from './signOuts';

export type SessionState =
  | { phase: 'loading' }
  /** The device's data could not be opened. That is not the same as signed out, or as nothing waiting. */
  | { phase: 'unreadable'; cause: 'storage' | 'download' }
  /** `left` says why, and whose sign-in it was, if one has just ended. */
  | { phase: 'signedOut'; left?: { why: Leaving; email: string } }
  | { phase: 'signedIn'; client: Client };

/** A new device has nothing to tidy, so its first visit need not fetch the client's code. */
async function tidy(env: Environment): Promise<void> {
  const stored = [...(await earlierKeys(env.storage)), ...(await env.storage.keys(ANY_USER))];
  if (stored.length > 0) await (await import('@/sync/client')).tidyWhileSignedOut(env);
}

/** Knows who is signed in, and keeps exactly one running `Client` for them. */
export class SessionKeeper {
  readonly env: Environment;
  readonly changed = new Signal();
  state: SessionState = { phase: 'loading' };
  private readonly turns = new SerialQueue();
  private readonly signOuts: SignOuts;
  private token = '';

  constructor(device: Environment) {
    this.env = { ...device, api: findingLostAnswers(device) };
    this.signOuts = new SignOuts(this.env);
  }

  /** Returns how to stop. */
  start(): () => void {
    void this.restore().then(() => this.signOuts.send());
    // The network's own reports are often wrong, so either one only makes the loop try.
    const trySync = (): void => void this.client()?.syncNow();
    const stops = [
      watchWakeUps(() => {
        trySync();
        void this.signOuts.send();
      }),
      () => this.signOuts.stop(),
      watchSignalLoss(trySync),
      watchSession(() => void this.restore()),
    ];
    return () => {
      for (const stop of stops) stop();
      void this.turns.run(async () => this.client()?.close());
    };
  }

  /** Opens whatever sign-in the device has stored. */
  restore(): Promise<void> {
    return this.turns.run(async () => {
      try {
        await this.client()?.close();
        const session = await loadSession();
        followInvite(session !== null);
        if (!session) {
          this.show({ phase: 'signedOut' });
          return await tidy(this.env).catch(this.env.reportFault);
        }
        this.token = session.token;
        const code = await import('@/sync/client').catch(() => undefined);
        if (code) this.run(await code.Client.open(this.env, session));
        else this.show({ phase: 'unreadable', cause: 'download' });
      } catch (error) {
        this.env.reportFault(error);
        this.show({ phase: 'unreadable', cause: 'storage' });
      }
    });
  }

  async enter(session: Session): Promise<void> {
    await saveSession(session);
    await this.restore();
  }

  /** Works offline: the server is told once it can be reached. */
  async signOut(): Promise<void> {
    await this.signOuts.add(this.token).catch(this.env.reportFault);
    // Sign in would show its code to whoever has the device next.
    dropInvite();
    await this.leave('signedOut');
    void this.signOuts.send();
  }

  /** If both answers are lost, the next sync finds out, and Sign in then says so. */
  async deleteAccount(): Promise<void> {
    await this.env.api.as(this.token).deleteAccount();
    await this.leave('accountDeleted');
  }

  private client(): Client | undefined {
    return this.state.phase === 'signedIn' ? this.state.client : undefined;
  }

  private run(client: Client): void {
    client.notices.subscribe((notice) => {
      if (notice.type === 'sessionEnded') void this.leave(notice.why);
    });
    this.show({ phase: 'signedIn', client });
    client.start();
  }

  private leave(why: Leaving): Promise<void> {
    return this.turns.run(async () => {
      const client = this.client();
      if (!client) return;
      // The wipe comes first, so that a kill in between leads to it again.
      await client.leave(why).catch(this.env.reportFault);
      await clearSession().catch(this.env.reportFault);
      await import('@/device/files')
        .then((files) => files.clearSharedFiles())
        .catch(this.env.reportFault);
      this.show({ phase: 'signedOut', left: { why, email: client.user.email } });
    });
  }

  private show(state: SessionState): void {
    this.state = state;
    this.changed.emit();
  }
}
