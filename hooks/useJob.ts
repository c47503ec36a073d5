import { useState } from 'react';
import { runJob, type Job, type Progress } from '@/core/utils/job';

interface JobRunner {
  /** Set only while a job is running that has taken long enough to pause. */
  progress: Progress | undefined;
  run<Result>(job: Job<Result>): Promise<Result>;
}

export function useJob(): JobRunner {
  const [progress, setProgress] = useState<Progress>();
  return {
    progress,
    run: (job) => runJob(job, setProgress).finally(() => setProgress(undefined)),
  };
}
