import { useRef, useState } from 'react';

export interface Task<Args extends unknown[]> {
  /** Does nothing while an earlier call is still running. */
  run: (...args: Args) => void;
  busy: boolean;
  /** What to tell the learner, if the last call failed. */
  error: string | undefined;
}

/** Tracks something slow that a tap starts, such as a save or a request. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Task<Args> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  async function run(args: Args) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
    } catch (error) {
      setState({
        busy: false,
        error: error instanceof Error ? error.message : 'Something went wrong.',
      });
    } finally {
      running.current = false;
    }
  }

  return { run: (...args) => void run(args), busy: state.busy, error: state.error };
}
