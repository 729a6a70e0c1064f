import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren } from 'react';

/** Under any other presentation a covered page loses its size, and with it a list its place. */
export const STACK_PRESENTATION = 'transparentModal';

/**
 * Hides a page that is not in front, also from the Tab key. One that `takesFocus` gets the
 * keyboard's focus when it opens, and on return gives it back where it was.
 */
function Scene({ takesFocus = false, children }: PropsWithChildren<{ takesFocus?: boolean }>) {
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isInFront = useIsFocused();
  useEffect(() => {
    const last = lastFocused.current;
    // Focus on a text field would bring up a phone's keyboard.
    const target = last?.isConnected && last.role !== 'searchbox' ? last : scene.current;
    if (takesFocus && isInFront) target?.focus({ preventScroll: true });
  }, [takesFocus, isInFront]);
  return (
    <div
      ref={scene}
      tabIndex={-1}
      onFocus={(event) => (lastFocused.current = event.target)}
      style={{ ...FILL, visibility: isInFront ? undefined : 'hidden' }}
    >
      {children}
    </div>
  );
}

const FILL = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  outline: 'none',
} as const;

export const tabScene = ({ children }: PropsWithChildren) => <Scene>{children}</Scene>;
export const stackScene = ({ children }: PropsWithChildren) => <Scene takesFocus>{children}</Scene>;
