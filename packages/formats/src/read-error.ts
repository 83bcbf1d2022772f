/** A fault in a file, as opposed to a bug. The message names the cause, and never a birth date or member id. */
export class ReadError extends Error {
  /** Where in the file, such as "line 12". */
  readonly place: string | null;

  constructor(cause: string, place: string | null = null) {
    super(place ? `${place}: ${cause}` : cause);
    this.place = place;
  }
}
