import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from '@tallyshift/core/zod';
import { CallFailure, explainFailure } from '@/lib/api/failure';
import { isSame } from '@/lib/changed-fields';
import { showRefusal } from '@/lib/display';
import { newId } from '@/lib/new-id';
import { useWrite } from './use-write';

export interface FormProgress {
  submit: () => void;
  saving: boolean;
  /** Something was entered that leaving would lose. */
  unsaved: boolean;
  /** A field shows an error, perhaps out of sight. */
  invalid?: boolean;
  /** Why saving failed, unless the fields say so. */
  failure: Error | null;
}

export interface BoundField<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

interface Earlier<Typed, Checked> {
  /** What the form showed at first. */
  opened: Typed;
  /** Tries that got no answer and have been retyped since. Any of them may have been stored. */
  superseded: Checked[];
}

interface Options<Typed, Checked, Result> {
  schema: z.ZodType<Checked, FieldValues>;
  /** Every field that the form shows. */
  defaults: Typed;
  /** `id` is the same on each try, so that a record created with it is never saved twice. */
  save: (values: Checked, id: string, earlier: Earlier<Typed, Checked>) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

/** A form that is checked by a schema and saved to the server. Spread `field(name)` on each field. */
export function useSavingForm<Typed extends FieldValues, Checked, Result>({
  schema,
  defaults,
  save,
  onSaved,
}: Options<Typed, Checked, Result>) {
  // react-hook-form changes its errors in place, which the compiler would not notice.
  'use no memo';
  const [id, setId] = useState(newId);
  const [opened] = useState(defaults);
  const [unanswered, setUnanswered] = useState<Checked[]>([]);
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema as z.ZodType<Checked, Typed>),
    defaultValues: opened as DefaultValues<Typed>,
  });
  const values = useWatch({ control: form.control }) as Typed;
  const { formState } = form;

  const fieldErrors = (error: Error | null) =>
    Object.entries(error instanceof CallFailure ? error.fields : {}).filter(
      ([name]) => get(values, name) !== undefined,
    );

  const send = (checked: Checked) =>
    save(checked, id, { opened, superseded: unanswered.filter((sent) => !isSame(sent, checked)) });
  const write = useWrite(send, {
    onSuccess() {
      setId(newId());
      setUnanswered([]);
    },
    onError(error, sent) {
      if (explainFailure(error).retry) setUnanswered((tries) => [...tries, sent]);
      for (const [name, message] of fieldErrors(error))
        form.setError(name as Path<Typed>, { message: showRefusal(message) });
    },
  });

  // In an effect, so that the guard against leaving is down by the time that `onSaved` leaves.
  const finish = useEffectEvent(() => {
    if (!write.isSuccess) return;
    onSaved?.(write.data);
    form.reset(values);
    write.reset();
  });
  useEffect(() => finish(), [write.isSuccess]);

  const saving = write.isPending || write.isSuccess;
  const progress: FormProgress = {
    submit() {
      if (!saving) void form.handleSubmit((checked) => write.mutate(checked))();
    },
    saving,
    unsaved: formState.isDirty && !write.isSuccess,
    invalid: Object.keys(formState.errors).length > 0,
    failure: fieldErrors(write.error).length > 0 ? null : write.error,
  };

  return {
    ...progress,
    values,
    /** For `useFieldArray`. */
    control: form.control,
    field: <Name extends Path<Typed>>(name: Name): BoundField<PathValue<Typed, Name>> => ({
      value: get(values, name) as PathValue<Typed, Name>,
      error: form.getFieldState(name, formState).error?.message,
      onChange: (value) =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted }),
    }),
  };
}
