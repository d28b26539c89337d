/** A refused action. Its `message` is for developers and its `userMessage` is for the screen. */
export class RuleError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = "RuleError";
    this.userMessage = userMessage;
  }
}
