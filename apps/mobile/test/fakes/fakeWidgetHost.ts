const defaults = () => ({
  /** iOS's App Group. */
  appGroup: new Map<string, string>(),
  reloads: 0,
});

/** The system's side of the widgets. */
export const fakeWidgetHost = {
  ...defaults(),
  reset: () => void Object.assign(fakeWidgetHost, defaults()),
};

export class ExtensionStorage {
  static reloadWidget = () => void fakeWidgetHost.reloads++;
  get = (key: string) => fakeWidgetHost.appGroup.get(key) ?? null;
  set = (key: string, text: string) => void fakeWidgetHost.appGroup.set(key, text);
}
