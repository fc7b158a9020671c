import { useEffect, useState } from 'react';

import type { CourseParts, PartName } from '../../utils/course/parts';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { Thunk } from '../types';
import type { Slot } from './PackStore';
import { damageFound } from './slice';

interface PartCache {
  loading: Map<PartName, Promise<unknown>>;
  loaded: Partial<CourseParts>;
}

/** Parts are large and never change, so they are cached outside Redux until their pack is replaced. */
const partCaches = new WeakMap<Slot, PartCache>();

const loadPart =
  (slot: Slot, name: PartName): Thunk<unknown> =>
  (dispatch, _getState, { packs }) => {
    const cache: PartCache = partCaches.get(slot) ?? { loading: new Map(), loaded: {} };
    partCaches.set(slot, cache);
    const loading =
      cache.loading.get(name) ??
      packs.read(slot, name).then(
        part => Object.assign(cache.loaded, { [name]: part }),
        (error: unknown) => {
          cache.loading.delete(name);
          dispatch(damageFound(slot));
          throw error;
        },
      );
    cache.loading.set(name, loading);
    return loading;
  };

/** Reads a part outside a component. */
export const readPart =
  <Name extends PartName>(name: Name): Thunk<CourseParts[Name] | undefined> =>
  async (dispatch, getState) => {
    const { slot } = getState().course;
    if (!slot) return undefined;
    await dispatch(loadPart(slot, name));
    return partCaches.get(slot)?.loaded[name] as CourseParts[Name] | undefined;
  };

/**
 * A part of the course, or undefined for the moment that it takes to read.
 * When a new pack arrives, the old part stays until the new one is ready. With no name it reads nothing.
 */
export function usePart<Name extends PartName>(
  name: Name | undefined,
): CourseParts[Name] | undefined {
  const dispatch = useAppDispatch();
  const slot = useAppSelector(state => state.course.slot);
  const [settled, setSettled] = useState<{ slot?: Slot; error?: unknown }>({});
  const partIn = (source?: Slot | null) =>
    source && name ? partCaches.get(source)?.loaded[name] : undefined;

  useEffect(() => {
    if (!slot || !name) return;
    dispatch(loadPart(slot, name)).then(
      () => setSettled({ slot }),
      (error: unknown) => setSettled({ error }),
    );
  }, [dispatch, slot, name]);

  if (settled.error) throw settled.error;
  return (partIn(slot) ?? partIn(settled.slot)) as CourseParts[Name] | undefined;
}
