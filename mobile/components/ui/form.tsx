import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { FormElement, type FormOptions } from './form-element';

/** A form's text fields in their order, each with whether it is empty. */
type Blanks = Map<RefObject<TextInput | null>, boolean>;

/** A sheet's fields are no part of the form that opened it. */
export const NO_FORM = {};

export const FormContext = createContext<{ blanks?: Blanks; onSubmit?: () => void }>(NO_FORM);

/** In its fields, Enter goes on to the next empty one, or submits if there is none. It takes no room. */
export function Form(form: FormOptions) {
  const [blanks] = useState<Blanks>(() => new Map());
  return (
    <FormContext value={{ blanks, onSubmit: form.onSubmit }}>
      <FormElement {...form} />
    </FormContext>
  );
}

/** The props that make a text input part of the form around it, if there is one. */
export function usePlaceInForm(blank: boolean) {
  const { blanks, onSubmit } = use(FormContext);
  const ref = useRef<TextInput>(null);
  useEffect(() => void blanks?.set(ref, blank), [blanks, blank]);
  useEffect(() => () => void blanks?.delete(ref), [blanks]);
  if (!blanks) return undefined;
  return {
    ref,
    // The field keeps the focus, for a second try. A browser knows only the older of these two.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onSubmitEditing() {
      const fields = [...blanks.keys()];
      const next = fields.slice(fields.indexOf(ref) + 1).find((field) => blanks.get(field));
      if (next) next.current?.focus();
      else onSubmit?.();
    },
  } as const;
}
