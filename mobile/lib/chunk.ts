import { createStore } from 'zustand';
import { CallFailure, OFFLINE } from './api/failure';

interface Progress<Code> {
  data: Code | undefined;
  error: Error | null;
  isFetching: boolean;
}

/** Code that a browser fetches apart from the first screen's. Unlike `React.lazy`, it can try again. */
export function defineChunk<Code>(importCode: () => Promise<Code>) {
  const store = createStore<Progress<Code>>(() => ({
    data: undefined,
    error: null,
    isFetching: false,
  }));

  function load() {
    const { data, isFetching } = store.getState();
    if (data || isFetching) return;
    store.setState({ isFetching: true, error: null });
    importCode().then(
      (code) => store.setState({ isFetching: false, data: code }),
      (error: Error) =>
        store.setState({
          isFetching: false,
          error: error.name === 'AsyncRequireError' ? new CallFailure(0, OFFLINE) : error,
        }),
    );
  }

  return { store, load };
}

export type Chunk<Code> = ReturnType<typeof defineChunk<Code>>;
