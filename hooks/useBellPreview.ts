import { useEffect, useState } from 'react';
import { CUE_FILES } from '../constants/cueCatalog';
import type { BellChoice } from '../domain/sessionPlan';
import type { Player } from '../services/audio';
import { runOrNotify } from '../stores/noticeStore';
import { useAppContext } from './useAppContext';

/** Returns a function that rings a bell. The bell stops at the next call and on unmount. */
export function useBellPreview(): (bell: BellChoice) => void {
  const app = useAppContext();
  // An object, so that tapping the same bell again rings it again.
  const [request, setRequest] = useState<{ bell: BellChoice }>({ bell: 'none' });

  useEffect(() => {
    const { bell } = request;
    if (bell === 'none') return;
    let player: Player | undefined;
    let isCancelled = false;
    void runOrNotify(app, 'The bell couldn’t be played.', async () => {
      await app.services.audio.activate();
      if (isCancelled) return;
      player = app.services.audio.createPlayer(CUE_FILES[`bell-${bell}`], { loop: false });
      player.play();
    });
    return () => {
      isCancelled = true;
      player?.release();
    };
  }, [app, request]);

  return (bell) => setRequest({ bell });
}
