import { createContext, use, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetProps {
  title: string;
  /** For content that shows its own heading. The title remains the sheet's accessible name. */
  isTitleHidden?: boolean;
  /** Fills the screen's height and adds no scrolling or padding, for content that has its own list. */
  isFullHeight?: boolean;
  /** Buttons that stay in view below content that scrolls. */
  footer?: ReactNode;
  /** Called on a tap outside, a drag down and the back button. It must unmount the Sheet. */
  onClose: () => void;
  children: ReactNode;
}

export interface SheetEntry {
  id: string;
  props: SheetProps;
  /** False while the sheet animates out with its last props. */
  isOpen: boolean;
}

interface SheetState {
  /** From bottom to top. */
  entries: SheetEntry[];
  showSheet: (id: string, props: SheetProps) => void;
  hideSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export type SheetStore = StoreApi<SheetState>;

export function createSheetStore(): SheetStore {
  return createStore((set, get) => ({
    entries: [],
    showSheet(id, props) {
      const { entries } = get();
      const entry = { id, props, isOpen: true };
      const isShown = entries.some((other) => other.id === id);
      set({
        entries: isShown ? entries.map((other) => (other.id === id ? entry : other)) : [...entries, entry],
      });
    },
    hideSheet(id) {
      set({ entries: get().entries.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)) });
    },
    removeSheet(id) {
      set({ entries: get().entries.filter((entry) => entry.id !== id) });
    },
  }));
}

export const SheetStoreContext = createContext<SheetStore | null>(null);

export function useSheetStore(): SheetStore {
  const store = use(SheetStoreContext);
  if (store === null) throw new Error('useSheetStore was called outside SheetStoreContext');
  return store;
}
