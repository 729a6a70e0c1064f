import type { WidgetEntry } from '@sunny/widget';

export interface PreviewProps {
  entry: WidgetEntry;
  /** Which screen the widget is for, said before its content. */
  place: string;
}
