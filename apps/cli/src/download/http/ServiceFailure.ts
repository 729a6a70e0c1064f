interface Outlook {
  /** Whether the same request may well succeed later. */
  isPassing?: boolean;
  /** The least time to stay away before trying again. */
  waitMs?: number;
  /** Whether no connection could be made at all. */
  isUnreachable?: boolean;
}

/** One failed attempt. The message follows the service's name: "Overpass" "answered 504". */
export class ServiceFailure extends Error {
  override name = 'ServiceFailure';

  constructor(
    message: string,
    readonly outlook: Outlook = {},
  ) {
    super(message);
  }
}
