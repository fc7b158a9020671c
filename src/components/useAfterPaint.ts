import { useEffect, useState } from 'react';

/** Follows a value one frame behind, for work that should not hold up the answer to a tap. */
export function useAfterPaint<Value>(value: Value, initial = value): Value {
  const [painted, setPainted] = useState(initial);
  useEffect(() => {
    if (Object.is(value, painted)) return;
    const frame = requestAnimationFrame(() => setPainted(value));
    return () => cancelAnimationFrame(frame);
  }, [value, painted]);
  return painted;
}
