import { useEffect, useState } from 'react';

import type { CourseParts, PartName } from '../../utils/course/parts';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { Thunk } from '../types';
import { updateCourse } from './download';
import type { Slot } from './PackStore';

interface Shelf {
  loading: Map<PartName, Promise<unknown>>;
  loaded: Partial<CourseParts>;
}

/** Parts are large and never change, so they live beside the store, for as long as their pack does. */
const shelves = new WeakMap<Slot, Shelf>();

const loadPart =
  (slot: Slot, name: PartName): Thunk<unknown> =>
  (dispatch, _getState, { packs }) => {
    const shelf: Shelf = shelves.get(slot) ?? { loading: new Map(), loaded: {} };
    shelves.set(slot, shelf);
    const loading =
      shelf.loading.get(name) ??
      packs.read(slot, name).then(
        part => Object.assign(shelf.loaded, { [name]: part }),
        (error: unknown) => {
          shelf.loading.delete(name);
          void dispatch(updateCourse('always'));
          throw error;
        },
      );
    shelf.loading.set(name, loading);
    return loading;
  };

/** Reads a part outside a component. */
export const readPart =
  <Name extends PartName>(name: Name): Thunk<CourseParts[Name] | undefined> =>
  async (dispatch, getState) => {
    const { slot } = getState().course;
    if (!slot) return undefined;
    await dispatch(loadPart(slot, name));
    return shelves.get(slot)?.loaded[name] as CourseParts[Name] | undefined;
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
    source && name ? shelves.get(source)?.loaded[name] : undefined;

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
