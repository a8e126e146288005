/** `disabled`: NFC is switched off. `missing`: this device cannot play the part at all. */
export type RadioAvailability = 'ready' | 'disabled' | 'missing';

/** `failed`: contact broke, or what the phone touched was not a listening recorder. */
export type SendOutcome = 'sent' | 'timed-out' | 'cancelled' | 'failed';

/** The employee's end. It learns only that the token arrived; the recorder shows the result. */
export interface PhoneRadio {
  availability(): Promise<RadioAvailability>;
  /** Waits for a recorder and hands it the token. Gives up by itself, and never rejects. */
  send(token: string): Promise<SendOutcome>;
  /** Ends a waiting `send` as `cancelled`. */
  cancel(): void;
  /** Absent where there are no settings to open, as in a browser. */
  openSettings?(): void;
}

/** The door's end. */
export interface RecorderRadio {
  availability(): Promise<RadioAvailability>;
  /** Reports each text that a phone sends, until the returned function is called. */
  listen(onToken: (token: string) => void): () => void;
}

export interface TapRadio {
  phone: PhoneRadio;
  recorder: RecorderRadio;
}
