/** Something that the caller can mend. Its message is shown as it is, over HTTP or in a terminal. */
export class Refusal extends Error {
  constructor(code, message, statusCode = 400) {
    super(message);
    this.code = code;
    this.statusCode = statusCode;
  }
}
