import type { ReactNode } from 'react';

/** On phones a swipe cancels the press under it by itself. */
export const NoPressAfterDrag = ({ children }: { children: ReactNode }) => children;
