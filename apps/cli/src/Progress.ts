/** Tells the user how a long job is doing, one step at a time. */
export interface Progress {
  /** Ends the running step and starts the next. With a total it gets a bar and the time left. */
  step(label: string, total?: number): void;
  /** Adds to the running step, in the unit of its total. Cheap enough to call for each item. */
  advance(amount?: number): void;
  /** Prints a line without ending the step. */
  note(text: string): void;
  /** Ends the running step. */
  done(): void;
}

export const silentProgress: Progress = { step() {}, advance() {}, note() {}, done() {} };
