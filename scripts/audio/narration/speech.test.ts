import { createSignal, getPeak, SAMPLE_RATE, type Signal } from '../dsp/signal';
import { trimSpeech } from './speech';

/** Returns 3 s of a faint noise floor, with a level of 0.5 from startSec to endSec. */
function createRecording(startSec: number, endSec: number): Signal {
  return createSignal(3, (timeSec) => (timeSec >= startSec && timeSec < endSec ? 0.5 : 0.001));
}

describe('trimSpeech', () => {
  test('measures the speech without the silence around it', () => {
    expect(trimSpeech(createRecording(1, 2), 'a.wav').speechSec).toBeCloseTo(1, 1);
  });

  test('starts the speech within 50 ms', () => {
    const { signal } = trimSpeech(createRecording(1, 2), 'a.wav');
    expect(getPeak(signal.subarray(0, 0.05 * SAMPLE_RATE))).toBe(0.5);
  });

  test('keeps the level of speech that reaches the end of the recording', () => {
    const { signal, speechSec } = trimSpeech(createRecording(1, 3), 'a.wav');
    expect(signal[Math.round((speechSec - 0.01) * SAMPLE_RATE)]).toBe(0.5);
  });

  test('rejects a silent recording by name', () => {
    expect(() => trimSpeech(createSignal(1), 'a.wav')).toThrow('a.wav must contain speech');
  });
});
