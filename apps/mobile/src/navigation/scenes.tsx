import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

// What goes around each page. Phones hide a page that is not in front, and move the screen
// reader to the one that is, by themselves.

type Props = { children: ReactElement };

export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';
export const tabScene = ({ children }: Props) => children;
export const stackScene = ({ children }: Props) => children;
