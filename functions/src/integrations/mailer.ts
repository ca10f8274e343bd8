/** Plain text only, so that nothing a member wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once a server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
