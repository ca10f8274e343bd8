import { create } from 'zustand';

export interface LateModule<Module> {
  useModule(): Module | undefined;
  load(): Promise<void>;
}

/** Code that is fetched on first use. Unlike `React.lazy`, a failed fetch can be tried again. */
export function lateModule<Module>(fetchModule: () => Promise<Module>): LateModule<Module> {
  const useStore = create<{ module?: Module }>(() => ({}));
  return {
    useModule: () => useStore(({ module }) => module),
    async load() {
      if (!useStore.getState().module) useStore.setState({ module: await fetchModule() });
    },
  };
}
