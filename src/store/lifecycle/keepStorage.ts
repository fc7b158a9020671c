import { storage } from '../../utils/platform/storage';
import type { AppStore } from '../createStore';
import { selectStage } from '../stage';
import { watch, type Stop } from './watch';

/**
 * Asks for the app's storage to be kept once a learner is signed in. Firefox shows a prompt, which a
 * visitor with nothing to lose is spared. Chrome may refuse at first and agree at a later launch.
 */
export const keepStorage = (store: AppStore): Stop =>
  watch(
    store,
    state => selectStage(state) === 'learner',
    isLearner => isLearner && storage.askToKeep(),
  );
