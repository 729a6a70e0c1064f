import { useEffect, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { createStore } from './createStore';
import { keepStored } from './persistence/keepStored';

/** Draws at once; the slices' `isLoaded` says when storage has been read. */
export function StoreProvider({ children }: PropsWithChildren) {
  const [store] = useState(createStore);
  useEffect(() => keepStored(store), [store]);
  return <Provider store={store}>{children}</Provider>;
}
