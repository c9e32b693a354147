export interface DevOptions {
  scenarioNames: string[];
  /** Overrides the size of the `ten-year-history` scenario. */
  sessionCount: number | null;
  /** Starts the clock at this instant. */
  nowMs: number | null;
  hasPanel: boolean;
  /** `unreadable`, `newer` or `slow`, to show that screen of the launch. */
  databaseFault: string | null;
}

export function parseDevOptions(queryString: string): DevOptions {
  const parameters = new URLSearchParams(queryString);
  return {
    scenarioNames: parameters.get('scenario')?.split(',') ?? [],
    sessionCount: Number(parameters.get('sessions')) || null,
    nowMs: Date.parse(parameters.get('now') ?? '') || null,
    hasPanel: parameters.get('panel') !== 'off',
    databaseFault: parameters.get('database'),
  };
}
