import type { Capture, Microphone } from './types';

function capture(stream: MediaStream, onLost: () => void): Capture {
  const recorder = new MediaRecorder(stream);
  const sound = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  // An unplugged microphone stops the recorder, and a call mutes the track.
  recorder.onstop = onLost;
  for (const track of stream.getTracks()) track.onmute = onLost;
  recorder.start();

  return {
    async stop() {
      recorder.onstop = null;
      recorder.stop();
      close(stream);
      const blob = await sound;
      if (blob.size === 0) return undefined;
      const url = URL.createObjectURL(blob);
      return { url, erase: async () => URL.revokeObjectURL(url) };
    },
  };
}

const close = (stream: MediaStream) => stream.getTracks().forEach(track => track.stop());

export const microphone: Microphone = {
  async start(onLost) {
    let stream: MediaStream | undefined;
    try {
      stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      return capture(stream, onLost);
    } catch (error) {
      if (stream) close(stream);
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'refused';
      throw error;
    }
  },

  // A take is held in the page's memory, and goes with it.
  eraseLeftovers: async () => undefined,
};
