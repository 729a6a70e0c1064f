/** A font size or line height that follows the system's text size. Phones scale points themselves. */
export const textSize = (points: number): number => points;
