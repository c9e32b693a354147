// The app copies a cue's samples straight into the session track, so both have the same header.
export { createWavHeader as createCueHeader } from '../../../domain/sessionTrack';
