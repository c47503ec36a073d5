export interface Progress {
  done: number;
  total: number;
}

/** Long work, which yields wherever it may be paused. */
export type Job<Result> = Generator<Progress, Result, void>;

/** Short enough for a progress bar to move, long enough for the pauses to cost little. */
const SLICE_MS = 50;

/** Runs a job, with pauses in which the screen can draw the progress and take taps. */
export async function runJob<Result>(
  job: Job<Result>,
  onProgress: (progress: Progress) => void,
): Promise<Result> {
  let sliceStart = Date.now();
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    if (Date.now() - sliceStart < SLICE_MS) continue;
    onProgress(step.value);
    await new Promise((resume) => setTimeout(resume, 0));
    sliceStart = Date.now();
  }
}
