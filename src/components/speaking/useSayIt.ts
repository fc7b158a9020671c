import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useState } from 'react';

import { locateClip } from '../../utils/api/clips';
import {
  record,
  type Recording,
  type RecordingProblem,
  type RecordingState,
} from '../../utils/platform/recording';
import { useSound } from '../audio/useSound';

export interface SayItState {
  status: RecordingState['status'];
  problem?: RecordingProblem;
  /** Whose voice is sounding. */
  hearing?: 'model' | 'learner';
  /** Starts a recording in place of the last, or stops the one that is running. */
  toggle: () => void;
  /** Plays the model and then the recording. */
  compare: () => void;
}

/**
 * Records the learner saying a clip's phrase, and plays both when they stop. The recording is
 * erased when the clip changes, the component goes, or another screen covers this one.
 */
export function useSayIt(audioKey: string, onRecorded?: () => void): SayItState {
  const [state, setState] = useState<RecordingState>({ status: 'idle' });
  const [voice, setVoice] = useState<SayItState['hearing']>();
  const recording = useRef<Recording>(undefined);
  const { status: soundStatus, play, stop: stopSound } = useSound();

  const forget = useCallback(() => {
    stopSound();
    recording.current?.discard();
    recording.current = undefined;
    setState({ status: 'idle' });
  }, [stopSound]);

  // A sheet is drawn outside its screen, and so has no navigation.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', forget), [navigation, forget]);
  useEffect(() => forget, [audioKey, forget]);

  function playBoth(url: string) {
    setVoice('model');
    void play(locateClip(audioKey), {
      onOver(ending) {
        if (ending === 'released') return;
        setVoice('learner');
        void play(url);
      },
    });
  }

  function follow(next: RecordingState) {
    setState(next);
    if (next.status !== 'recorded' || next.wasCutShort) return;
    playBoth(next.url);
    onRecorded?.();
  }

  return {
    status: state.status,
    problem: state.status === 'failed' ? state.problem : undefined,
    hearing: soundStatus === 'playing' ? voice : undefined,
    toggle() {
      if (state.status === 'starting') return;
      if (state.status === 'recording') return recording.current?.stop();
      forget();
      recording.current = record(follow);
    },
    compare: () => state.status === 'recorded' && playBoth(state.url),
  };
}
