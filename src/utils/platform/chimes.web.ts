import { SAMPLE_RATE, samplesOf } from '../chime/chimes';
import type { Chimes } from './types';

/** Unlike an audio element, it sounds over a clip on every browser, and never takes the media keys. */
let context: AudioContext | undefined;

export const chimes: Chimes = {
  async play(chime) {
    try {
      context ??= new AudioContext();
      const samples = samplesOf(chime);
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
      buffer.getChannelData(0).set(samples);
      await context.resume();
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.start();
    } catch {
      context = undefined;
    }
  },
};
