import * as z from 'zod';

import type { Steps } from '../steps/Job';
import { packShape } from './pack';
import { CUT_REVISION, EMPTY_PARTS } from './parts';

function extendHash(hash: number, value: unknown): number {
  const text = JSON.stringify(value);
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return hash;
}

/**
 * A hash of what this app knows of a pack, and of the parts that it cuts one into. A course that was
 * stored under another hash may lack something, so the app downloads it again.
 */
export function* computeCutId(): Steps<number> {
  let hash = extendHash(0, [CUT_REVISION, EMPTY_PARTS]);
  for (const [name, field] of Object.entries(packShape.shape)) {
    hash = extendHash(hash, [
      name,
      z.toJSONSchema(field, { reused: 'ref', unrepresentable: 'any' }),
    ]);
    yield;
  }
  return hash;
}
