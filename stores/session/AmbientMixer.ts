import { getVolume, type SoundId, type SoundSelection } from '../../domain/sounds';
import type { Audio } from '../../services/audio';
import { AmbientLoop } from './AmbientLoop';

/** Keeps one looping player for each selected sound. */
export class AmbientMixer {
  private readonly selectedLoops = new Map<SoundId, AmbientLoop>();
  /** Also holds the loops that are fading out. */
  private readonly audibleLoops = new Set<AmbientLoop>();

  constructor(private readonly audio: Audio) {}

  /** Starts, adjusts and fades out loops to match `selection`. */
  setSelection({ soundIds, volumes }: SoundSelection): void {
    for (const [soundId, loop] of this.selectedLoops) {
      if (soundIds.includes(soundId)) continue;
      this.selectedLoops.delete(soundId);
      loop.fadeOutAndRelease();
    }
    for (const soundId of soundIds) {
      const volume = getVolume(volumes, soundId);
      const loop = this.selectedLoops.get(soundId);
      if (loop) loop.setVolume(volume);
      else this.startLoop(soundId, volume);
    }
  }

  /** Scales every playing loop, on top of its own volume and fades. */
  setGain(gain: number): void {
    for (const loop of this.audibleLoops) loop.setMixGain(gain);
  }

  fadeOutAndRelease(): void {
    this.setSelection({ soundIds: [], volumes: {} });
  }

  release(): void {
    for (const loop of this.audibleLoops) loop.release();
  }

  private startLoop(soundId: SoundId, volume: number): void {
    const loop = new AmbientLoop(this.audio, soundId, volume, () => {
      this.audibleLoops.delete(loop);
      if (this.selectedLoops.get(soundId) === loop) this.selectedLoops.delete(soundId);
    });
    this.selectedLoops.set(soundId, loop);
    this.audibleLoops.add(loop);
    loop.play();
  }
}
