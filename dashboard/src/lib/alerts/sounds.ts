import { create } from 'zustand';

interface Sound {
  frequenciesHz: number[];
  noteDurationS: number;
  waveform: OscillatorType;
}

export const ALERT_SOUND: Sound = {
  frequenciesHz: [784, 1047],
  noteDurationS: 0.22,
  waveform: 'sine',
};
export const SOS_SOUND: Sound = {
  frequenciesHz: [988, 740, 988, 740],
  noteDurationS: 0.25,
  waveform: 'square',
};

const PEAK_GAIN = 0.25;

/** A browser blocks sound until the user has interacted with the page. */
export const useAudioState = create(() => ({ isBlocked: false }));

let audioContext: AudioContext | undefined;

function createAudioContext(): AudioContext {
  const context = new AudioContext();
  context.onstatechange = () => useAudioState.setState({ isBlocked: context.state !== 'running' });
  for (const eventName of ['click', 'keydown']) {
    window.addEventListener(eventName, () => void context.resume());
  }
  return context;
}

function scheduleNotes(
  context: AudioContext,
  { frequenciesHz, noteDurationS, waveform }: Sound,
): void {
  frequenciesHz.forEach((frequency, index) => {
    const startS = context.currentTime + index * noteDurationS;
    const oscillator = new OscillatorNode(context, { type: waveform, frequency });
    const envelope = new GainNode(context);
    envelope.gain
      .setValueAtTime(PEAK_GAIN, startS)
      .linearRampToValueAtTime(0, startS + noteDurationS);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startS);
    oscillator.stop(startS + noteDurationS);
  });
}

export function playSound(sound: Sound): void {
  audioContext ??= createAudioContext();
  // A suspended context keeps its notes and would play all of them at once on resuming.
  if (!useAudioState.getState().isBlocked) {
    scheduleNotes(audioContext, sound);
  }
  useAudioState.setState({ isBlocked: audioContext.state !== 'running' });
}
