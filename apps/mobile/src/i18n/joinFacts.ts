/** The facts that are known, on one line with dots between them. */
export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');
