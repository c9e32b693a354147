import { PHASE_STEP_SEC } from '../../domain/breathPattern';
import { getElapsedSec, getEndPositionSec, type SessionPlan } from '../../domain/sessionPlan';
import { getFadeOutGain, type SoundSelection } from '../../domain/sounds';
import type { Player, PlayerStatus } from '../../services/audio';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/subscription';
import { AmbientMixer } from './AmbientMixer';
import type { Track } from './prepareTrack';

/** Shorter than the shortest tail, so that the sounds are silent before their players stop. */
const TAIL_FADE_SEC = 4;
const CHECKPOINT_INTERVAL_SEC = 15;
/** Half a frame. A tick reads this far ahead, because its render is displayed on a later frame. */
const TICK_LEAD_SEC = 0.008;

export interface PlaybackListener {
  onPosition(positionSec: number): void;
  onCheckpoint(): void;
  /** The track stopped before the end of the practice, and the app had not asked for that. */
  onUnrequestedStop(reason: 'interruption' | 'failure'): void;
}

/**
 * One uninterrupted stretch of a session: the track, the ambient sounds and the wake lock. A pause
 * releases it and Resume creates another, because the library resumes paused players by itself.
 */
export class SessionPlayback {
  /** Resolves when the track has stopped for any reason, such as the end of its tail. */
  readonly stopped: Promise<void>;
  private resolveStopped: () => void = () => undefined;
  private readonly player: Player;
  private readonly mixer: AmbientMixer;
  private readonly subscriptions: Unsubscribe[];
  private positionSec = 0;
  private tickTimer: ReturnType<typeof setTimeout> | undefined;
  private checkpointIndex = 0;
  private hasPlayed = false;
  private isReleased = false;

  constructor(
    private readonly services: Services,
    private readonly plan: SessionPlan,
    private readonly track: Track,
    private readonly listener: PlaybackListener,
  ) {
    this.stopped = new Promise((resolve) => (this.resolveStopped = resolve));
    this.mixer = new AmbientMixer(services.audio);
    this.player = services.audio.createPlayer(track.source, { loop: false });
    this.subscriptions = [
      this.player.addStatusListener((status) => this.handleStatus(status)),
      services.audioFocus.addBecomingNoisyListener(() => this.handleStop('interruption')),
    ];
  }

  async play(startPositionSec: number): Promise<void> {
    this.positionSec = startPositionSec;
    await Promise.all([this.player.waitUntilLoaded(), this.services.audioFocus.requestFocus()]);
    if (startPositionSec > 0) await this.player.seekTo(startPositionSec);
    this.services.device.setKeepAwake(true);
    this.player.showOnLockScreen(this.plan.title);
    this.player.play();
  }

  setSelection(selection: SoundSelection): void {
    this.mixer.setSelection(selection);
  }

  getPositionSec(): number {
    return this.isReleased
      ? this.positionSec
      : Math.max(this.positionSec, this.player.getPositionSec());
  }

  /** Stops the track at once. The ambient sounds stop with it, or fade out by themselves. */
  release(ambientEnding: 'cut' | 'fade' = 'cut'): void {
    if (this.isReleased) return;
    this.isReleased = true;
    clearTimeout(this.tickTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.player.release();
    if (ambientEnding === 'fade') this.mixer.fadeOutAndRelease();
    else this.mixer.release();
    this.services.device.setKeepAwake(false);
    this.services.audioFocus.abandonFocus();
    void this.track.deleteFile();
    this.resolveStopped();
  }

  private handleStatus({ state, positionSec }: PlayerStatus): void {
    if (state === 'failed') return this.handleStop('failure');
    if (state === 'playing' && !this.hasPlayed) {
      this.hasPlayed = true;
      this.scheduleTick(this.getPositionSec());
    }
    // A new player reports "paused" until it starts, which is no interruption.
    if (state === 'loading' || (state === 'paused' && !this.hasPlayed)) return;
    this.advanceTo(positionSec);
    if (state === 'playing') this.requestDueCheckpoint();
    if (state === 'paused') this.handleStop('interruption');
    if (state === 'finished') this.handleStop('failure');
  }

  /** Runs on status events and not on ticks, where the write would delay a phase label. */
  private requestDueCheckpoint(): void {
    const index = Math.floor(getElapsedSec(this.plan, this.positionSec) / CHECKPOINT_INTERVAL_SEC);
    if (index === this.checkpointIndex || this.isInTail()) return;
    this.checkpointIndex = index;
    this.listener.onCheckpoint();
  }

  private handleStop(reason: 'interruption' | 'failure'): void {
    if (this.isInTail()) this.resolveStopped();
    else this.listener.onUnrequestedStop(reason);
  }

  /**
   * Reads the position again just before the next half second, when phases and countdowns change.
   * This only keeps the screen punctual: with timers stopped, status events do all the work.
   */
  private scheduleTick(positionSec: number): void {
    const delaySec = PHASE_STEP_SEC - (positionSec % PHASE_STEP_SEC);
    this.tickTimer = setTimeout(
      () => {
        this.advanceTo(this.player.getPositionSec() + TICK_LEAD_SEC);
        if (!this.isReleased && !this.isInTail()) this.scheduleTick(this.positionSec);
      },
      Math.ceil(delaySec * 1000),
    );
  }

  private advanceTo(positionSec: number): void {
    // A status event can be older than the position that a tick has read since.
    if (positionSec <= this.positionSec) return;
    this.positionSec = positionSec;
    if (this.isInTail())
      this.mixer.setGain(getFadeOutGain(positionSec - getEndPositionSec(this.plan), TAIL_FADE_SEC));
    this.listener.onPosition(positionSec);
  }

  private isInTail(): boolean {
    return this.positionSec >= getEndPositionSec(this.plan);
  }
}
