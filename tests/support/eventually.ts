import { setTimeout as pause } from 'node:timers/promises';

/** Repeats a check until it stops throwing, and returns its result. */
export async function eventually<Result>(check: () => Result, withinMs = 20_000) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(25);
    }
  }
}
