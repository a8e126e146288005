import type { ReactNode } from 'react';

export interface FormOptions {
  onSubmit: () => void;
  /** The e-mail whose password is asked for, where no field shows it. A password manager needs it. */
  account?: string;
  children: ReactNode;
}

/** A phone's password manager goes by the fields alone. */
export const FormElement = ({ children }: FormOptions) => children;
