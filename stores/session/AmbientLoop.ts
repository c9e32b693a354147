import { SOUND_GAINS_DB, SOUNDS } from '../../constants/soundCatalog';
import { convertDbToGain, getFadeInGain, getFadeOutGain, type SoundId } from '../../domain/sounds';
import type { Audio, Player, PlayerStatus } from '../../services/audio';

const FADE_IN_SEC = 1.5;
const FADE_OUT_SEC = 0.8;

/** One looping sound. Its fades follow its own playback position, so they need no timer. */
export class AmbientLoop {
  private readonly player: Player;
  private mixGain = 1;
  private fadeInGain = 0;
  private fadeOutGain = 1;
  private fadeOutStartSec: number | null = null;
  private hasPlayed = false;
  private isReleased = false;

  constructor(
    audio: Audio,
    private readonly soundId: SoundId,
    private volume: number,
    private readonly onRelease: () => void,
  ) {
    this.player = audio.createPlayer(SOUNDS[soundId].file, { loop: true });
    this.player.addStatusListener((status) => this.handleStatus(status));
    this.applyVolume();
  }

  play(): void {
    this.player.play();
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.applyVolume();
  }

  setMixGain(gain: number): void {
    this.mixGain = gain;
    this.applyVolume();
  }

  fadeOutAndRelease(): void {
    if (this.hasPlayed) this.fadeOutStartSec ??= this.player.getPositionSec();
    else this.release();
  }

  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.player.release();
    this.onRelease();
  }

  private handleStatus({ state, positionSec }: PlayerStatus): void {
    // A paused loop is released, because the library would resume it after the interruption.
    if (state === 'failed' || (state === 'paused' && this.hasPlayed)) return this.release();
    const isSteady = this.fadeInGain === 1 && this.fadeOutStartSec === null;
    if (state !== 'playing' || isSteady) return;
    this.hasPlayed = true;
    // The maximum keeps the gain at 1 when the position wraps to the start of the loop.
    this.fadeInGain = Math.max(this.fadeInGain, getFadeInGain(positionSec, FADE_IN_SEC));
    if (this.fadeOutStartSec !== null) {
      // The absolute value ends a fade-out during which the position wraps.
      this.fadeOutGain = getFadeOutGain(Math.abs(positionSec - this.fadeOutStartSec), FADE_OUT_SEC);
    }
    if (this.fadeOutGain === 0) this.release();
    else this.applyVolume();
  }

  private applyVolume(): void {
    const normalizationGain = convertDbToGain(SOUND_GAINS_DB[this.soundId]);
    const fadeGain = this.fadeInGain * this.fadeOutGain * this.mixGain;
    this.player.setVolume(this.volume * normalizationGain * fadeGain);
  }
}
