import { CUE_FILES } from '../../constants/cueCatalog';
import { getNarration } from '../../constants/narrations';
import type { SessionPlan } from '../../domain/sessionPlan';
import { getStoredByteCount, renderTrack, WAV_HEADER_BYTE_LENGTH } from '../../domain/sessionTrack';
import { createTimeline, type CueId } from '../../domain/timeline';
import type { AudioSource } from '../../services/audio';
import type { Services } from '../../services/services';
import type { TrackStorage } from '../../services/trackStorage';

/** Left free beside the track, so that the session can still be saved. */
const RESERVED_BYTE_COUNT = 1_000_000;

export class InsufficientSpaceError extends Error {
  constructor(
    readonly requiredByteCount: number,
    freeByteCount: number,
  ) {
    super(`The track needs ${requiredByteCount} free bytes, found ${freeByteCount}`);
  }
}

export interface Track {
  source: AudioSource;
  deleteFile(): Promise<void>;
}

async function readCueSamples(
  trackStorage: TrackStorage,
  cueId: CueId,
): Promise<[CueId, Uint8Array]> {
  const fileBytes = await trackStorage.readAsset(CUE_FILES[cueId]);
  return [cueId, fileBytes.subarray(WAV_HEADER_BYTE_LENGTH)];
}

/** Returns the audio whose playback position is the clock of a session with this plan. */
export async function prepareTrack(
  { device, trackStorage }: Services,
  plan: SessionPlan,
): Promise<Track> {
  if (plan.kind === 'guided') {
    return { source: getNarration(plan.guidedId).file, deleteFile: () => Promise.resolve() };
  }

  const timeline = createTimeline(plan);
  const cueIds = [...new Set(timeline.cues.map((cue) => cue.cueId))];
  const cueSamples = await Promise.all(cueIds.map((cueId) => readCueSamples(trackStorage, cueId)));
  const file = renderTrack(timeline, new Map(cueSamples));

  const requiredByteCount = getStoredByteCount(file) + RESERVED_BYTE_COUNT;
  const freeByteCount = trackStorage.getFreeByteCount();
  if (freeByteCount < requiredByteCount)
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);

  const uri = await trackStorage.writeTrack(`${device.createUuid()}.wav`, file);
  // A file that cannot be deleted now goes with the rest of the cache at the next launch.
  return { source: uri, deleteFile: () => trackStorage.deleteTrack(uri).catch(() => undefined) };
}
