import type { ReactElement } from 'react';
import { App } from '../App';
import type { DevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';

export function DevApp({
  services,
  hasPanel,
}: {
  services: DevServices;
  hasPanel: boolean;
}): ReactElement {
  return (
    <>
      <App services={services} />
      {hasPanel && <DevPanel services={services} />}
    </>
  );
}
