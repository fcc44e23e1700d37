import { Asset } from 'expo-asset';
import alertSoundAsset from '@/assets/sounds/alert.wav';

let audio: HTMLAudioElement | undefined;

function getAudio(): HTMLAudioElement {
  audio ??= new Audio(Asset.fromModule(alertSoundAsset).uri);
  return audio;
}

// Autoplay is refused until the first tap on the page. The notification has its own sound.
const ignoreAutoplayError = () => undefined;

/** Safari lets a script play an audio element only after a user gesture has loaded it. */
export function unlockAudioOnGesture(): void {
  window.addEventListener('click', () => getAudio().load(), { once: true, capture: true });
}

export function playAlertSound(): void {
  getAudio().play().catch(ignoreAutoplayError);
}
