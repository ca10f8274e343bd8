import { create } from 'zustand';

/** Code that is fetched on first use. Unlike `React.lazy`, a failed fetch can be tried again. */
export function lateModule<Module>(fetchModule: () => Promise<Module>) {
  const useStore = create<{ module?: Module }>(() => ({}));
  return {
    useModule: () => useStore(({ module }) => module),
    async load() {
      if (!useStore.getState().module) useStore.setState({ module: await fetchModule() });
    },
  };
}
