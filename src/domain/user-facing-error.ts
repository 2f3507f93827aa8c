/** A refusal whose `userMessage` is shown to the user; `message` stays technical. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'UserFacingError';
    this.userMessage = userMessage;
  }
}
