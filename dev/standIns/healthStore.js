/** Keeps weight samples in memory. `listSamples` and `addExternalSample` exist only here. */
export function createFakeHealthStore({ controls }) {
  const ownSamplesByWeighInId = new Map();
  const externalSamples = [];

  const getPermission = async () => (controls.getState().deniesHealth ? 'denied' : 'granted');

  // As in HealthKit, a higher version replaces the sample under a new id and any other version is ignored.
  function saveSample(sample) {
    const { weighInId, version } = sample;
    const storedVersion = ownSamplesByWeighInId.get(weighInId)?.version ?? -1;
    if (version > storedVersion) ownSamplesByWeighInId.set(weighInId, { ...sample, id: `${weighInId}-${version}` });
    return ownSamplesByWeighInId.get(weighInId).id;
  }

  return {
    name: 'Health',
    permissionPath: 'Apps › Plateline',
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => {},
    saveSamples: async (samples) => samples.map(saveSample),
    deleteSamples: async (weighInIds) => weighInIds.forEach((id) => ownSamplesByWeighInId.delete(id)),
    async readExternalSamples({ cursor, since }) {
      const unreadSamples = externalSamples.slice(Number(cursor));
      return {
        samples: unreadSamples.filter(({ instant }) => instant >= since),
        cursor: String(externalSamples.length),
      };
    },
    listSamples: () => [...ownSamplesByWeighInId.values(), ...externalSamples],
    /** `sample` is `{ id, kg, instant }`. */
    addExternalSample: (sample) => externalSamples.push(sample),
  };
}
