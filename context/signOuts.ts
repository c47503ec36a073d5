import { loadSignedOutTokens, saveSignedOutTokens } from '@/device/sessionStore';
import type { Environment } from '@/sync/environment';
import { SerialQueue } from '@/sync/storage/serialQueue';

const RETRY_MS = 30_000;

/** Sign-outs that the server has yet to hear of. Their tokens are kept only to end them. */
export class SignOuts {
  private readonly edits = new SerialQueue();
  private cancelRetry?: () => void;

  constructor(private readonly env: Environment) {}

  add(token: string): Promise<void> {
    return this.edit((tokens) => [...tokens, token]);
  }

  /** Tells the server, and goes on trying until it has heard. */
  async send(): Promise<void> {
    this.stop();
    try {
      for (const token of await loadSignedOutTokens()) {
        await this.env.api.as(token).signOut();
        await this.edit((tokens) => tokens.filter((other) => other !== token));
      }
    } catch {
      this.stop();
      this.cancelRetry = this.env.setTimer(() => void this.send(), RETRY_MS);
    }
  }

  stop(): void {
    this.cancelRetry?.();
  }

  private edit(change: (tokens: string[]) => string[]): Promise<void> {
    return this.edits.run(async () => saveSignedOutTokens(change(await loadSignedOutTokens())));
  }
}
