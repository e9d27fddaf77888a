import { useLayoutEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from "react";

interface ContentStore {
  getContent: () => ReactNode;
  setContent: (content: ReactNode) => void;
  subscribe: (listener: () => void) => () => void;
}

function createContentStore(): ContentStore {
  let currentContent: ReactNode = null;
  const listeners = new Set<() => void>();
  return {
    getContent: () => currentContent,
    setContent(content) {
      currentContent = content;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function StoredContent({ store }: { store: ContentStore }): ReactNode {
  return useSyncExternalStore(store.subscribe, store.getContent);
}

/**
 * Returns an element for a portal that shows `content`, and keeps its last content once `isUpdating` is false.
 * The sheet's portal applies updates in a later render, which makes a controlled input drop keystrokes; this
 * element updates synchronously.
 */
export function usePortalContent(content: ReactNode, isUpdating: boolean): ReactElement {
  const [store] = useState(createContentStore);
  useLayoutEffect(() => {
    if (isUpdating) store.setContent(content);
  }, [content, isUpdating, store]);
  return <StoredContent store={store} />;
}
