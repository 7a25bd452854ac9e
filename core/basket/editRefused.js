/** An edit that can't be made. Its message is fit to show. */
export class EditRefused extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
