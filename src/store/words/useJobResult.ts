import { useEffect, useState } from 'react';

import type { Job } from '../../utils/steps/Job';

/** Finishes a job in the background. Its result is undefined until then. */
export function useJobResult<Result>(job: Job<Result> | undefined): Result | undefined {
  const [, setFinished] = useState<Job<Result>>();
  useEffect(() => void job?.finishInSlices().then(() => setFinished(job)), [job]);
  return job?.result;
}
