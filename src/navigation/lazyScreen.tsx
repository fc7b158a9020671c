import { useEffect, useState, type ComponentType, type ReactElement } from 'react';

import { Loading } from '../components/Loading';

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * Keeps the code of a screen, or of part of one, out of start-up.
 * `React.lazy` would do, but React holds a Suspense fallback for 300 ms however short the wait.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  fallback: ReactElement | null = <Loading />,
): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= await load());

  function Lazy(props: Props): ReactElement | null {
    const [{ Component, error }, setState] = useState<{
      Component?: ComponentType<Props>;
      error?: unknown;
    }>({ Component: loaded });
    useEffect(() => {
      if (Component) return;
      preload().then(
        ready => setState({ Component: ready }),
        (failure: unknown) => setState({ error: failure }),
      );
    }, [Component]);

    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  }

  return Object.assign(Lazy, { preload });
}
