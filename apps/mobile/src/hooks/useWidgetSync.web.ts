/** A browser has no widget. */
export function useWidgetSync(): void {}
