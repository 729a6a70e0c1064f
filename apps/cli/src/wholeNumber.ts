import { InvalidArgumentError } from '@commander-js/extra-typings';

/** A parser for an option that takes a whole number in a range. */
export const wholeNumber = (min: number, max: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new InvalidArgumentError(`It must be a whole number from ${min} to ${max}.`);
};
