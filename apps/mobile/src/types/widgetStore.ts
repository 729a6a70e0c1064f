/** Where the app leaves one string for the widget. */
export interface WidgetStore {
  read(): Promise<string | null>;
  /** Stores the text and has the widget drawn again. */
  write(text: string): Promise<void>;
}
