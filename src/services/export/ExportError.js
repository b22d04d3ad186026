/** `reason` is 'proRequired', 'emptyRange' or 'storage'. Any other error is a render failure. */
export class ExportError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'ExportError';
    this.reason = reason;
  }
}
