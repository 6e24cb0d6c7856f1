import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { SHEET_ANIMATION_MS } from './sheetAnimation';
import { useToasts } from './ToastProvider';
import { Underlay } from './Underlay';

interface SheetEntry {
  id: number;
  element: ReactNode;
  isClosing: boolean;
}

interface SheetControls {
  isClosing: boolean;
  /** Closes the enclosing sheet without asking. */
  close(): void;
}

/** Resolves as soon as the sheet starts to close. `element` must render a `Sheet`. */
type OpenSheet = (element: ReactNode) => Promise<void>;

const OpenSheetContext = createContext<OpenSheet | null>(null);
const HasOpenSheetContext = createContext(false);
const SheetControlsContext = createContext<SheetControls | null>(null);

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet must be called inside SheetHost');
  return openSheet;
}

export function useHasOpenSheet(): boolean {
  return use(HasOpenSheetContext);
}

export function useSheet(): SheetControls {
  const controls = use(SheetControlsContext);
  if (!controls) throw new Error('useSheet must be called inside an open sheet');
  return controls;
}

/**
 * Holds the sheets of one stack screen. A screen pushed on top, such as the paywall, covers them
 * and leaves their forms intact.
 */
export function SheetHost({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<(SheetEntry & SheetControls)[]>([]);
  const { dismissSuccessToast } = useToasts();
  const nextIdRef = useRef(0);

  const openSheet = useCallback<OpenSheet>(
    (element) =>
      new Promise((resolve) => {
        const id = nextIdRef.current++;
        let isClosed = false;
        function close() {
          // The library also reports the end of the animation, when another field may have focus.
          if (isClosed) return;
          isClosed = true;
          Keyboard.dismiss();
          setEntries((stack) =>
            stack.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
          );
          setTimeout(
            () => setEntries((stack) => stack.filter((entry) => entry.id !== id)),
            SHEET_ANIMATION_MS,
          );
          resolve();
        }
        Keyboard.dismiss();
        dismissSuccessToast();
        setEntries((stack) => [...stack, { id, element, isClosing: false, close }]);
      }),
    [dismissSuccessToast],
  );

  const topEntry = entries.findLast((entry) => !entry.isClosing);
  return (
    <OpenSheetContext value={openSheet}>
      <Underlay isCovered={Boolean(topEntry)}>
        <HasOpenSheetContext value={Boolean(topEntry)}>{children}</HasOpenSheetContext>
      </Underlay>
      {entries.map((entry) => (
        <View
          key={entry.id}
          collapsable={false}
          className="absolute inset-0"
          style={{ pointerEvents: entry.isClosing ? 'none' : 'auto' }}
        >
          <Underlay isCovered={entry !== topEntry}>
            <SheetControlsContext value={entry}>{entry.element}</SheetControlsContext>
          </Underlay>
        </View>
      ))}
    </OpenSheetContext>
  );
}
