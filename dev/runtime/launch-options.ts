const DATA_SETS = ['samples', 'empty', 'first_run'] as const;

/** `empty` has completed the first run but has no source. */
export type DataSet = (typeof DATA_SETS)[number];

/** Query parameters. They apply only when the browser has no saved phone. */
interface LaunchOptions {
  dataSet: DataSet;
  startTime: number;
}

/** Reads `?data=<DataSet>&time=<epoch ms>` and removes the query from the address bar. */
export function takeLaunchOptions(): LaunchOptions {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  return {
    dataSet: DATA_SETS.find((dataSet) => dataSet === parameters.get('data')) ?? 'samples',
    startTime: Number(parameters.get('time')) || Date.now(),
  };
}

export function relaunchPreview(dataSet: DataSet): void {
  location.replace(`?data=${dataSet}`);
}
