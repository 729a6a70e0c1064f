import type { ReactNode } from 'react';

/** Holds a tab's page. Phones detach a tab that is not in front by themselves. */
export const TabScene = ({ children }: { children: ReactNode }) => children;
