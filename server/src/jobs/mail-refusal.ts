/** The mail server has turned a mail away for good. */
export class MailRefusal extends Error {
  /** Its words, where it refused the recipient and not our sender or message. */
  readonly replyToRecipient: string | undefined;

  constructor(message: string, replyToRecipient?: string) {
    super(message);
    this.replyToRecipient = replyToRecipient;
  }
}
