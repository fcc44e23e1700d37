const TONE_FREQUENCIES_HZ = [880, 660, 880, 660, 880, 660, 880, 660];
const TONE_SECONDS = 0.25;

/** Opening the audio device blocks the page, so it follows the tap's paint, inside its activation window. */
const UNLOCK_DELAY_MS = 500;

let audioContext: AudioContext | undefined;

function resumeAudioContext(): AudioContext {
  audioContext ??= new AudioContext();
  if (audioContext.state !== 'running') void audioContext.resume();
  return audioContext;
}

/** Browsers allow audio only once a user gesture has resumed the audio context. */
export function unlockAudio(): void {
  setTimeout(resumeAudioContext, UNLOCK_DELAY_MS);
}

export function playAlertSound(): void {
  const context = resumeAudioContext();
  const oscillator = new OscillatorNode(context, { type: 'triangle' });
  TONE_FREQUENCIES_HZ.forEach((frequency, index) => {
    oscillator.frequency.setValueAtTime(frequency, context.currentTime + index * TONE_SECONDS);
  });
  oscillator.connect(context.destination);
  oscillator.start();
  oscillator.stop(context.currentTime + TONE_FREQUENCIES_HZ.length * TONE_SECONDS);
}
