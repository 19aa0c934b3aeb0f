async function load() {
  const [{ near, stationsById }, { useStation: predictorFor }] = await Promise.all([
    import('@neaps/tide-database'),
    import('@neaps/tide-predictor'),
  ]);
  return { near, stationsById, predictorFor };
}

let loading: ReturnType<typeof load> | undefined;

/** Loaded on first use, since the stations take half a second and 130 MB. */
export const tideLibraries = () => (loading ??= load());
