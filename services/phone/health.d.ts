import type { Health } from '../health';

/** Implemented by health.ios.ts and health.android.ts, so each bundle holds one health library. */
export function createHealth(): Health;
