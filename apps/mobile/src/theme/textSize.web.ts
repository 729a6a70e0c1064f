/** Browsers apply the reader's text size to rem only. React Native's types know just numbers. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;
