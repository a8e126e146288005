export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail is accepted for delivery. After a rejection it is tried again. */
  send(mail: Mail): Promise<void>;
}
