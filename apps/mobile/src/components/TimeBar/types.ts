export interface SliderInputProps {
  minute: number;
  label: string;
  /** What a screen reader says in place of the bare number. */
  spokenValue: string;
  onChange: (minute: number) => void;
}

export const THUMB_SIZE = 28;
