import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { failureWords, refusalOf } from '@/api/failures';
import { tick } from '@/device/haptics';
import { toast } from '../toast';
import { setSubmitter } from './submitOnEnter';

export interface Editor<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  control: UseFormReturn<Values>['control'];
  submit(): void;
  busy: boolean;
  /** Why the server refused the last save, unless a field already says so. */
  refusal: string | null;
  /** Whether a field shows an error. */
  invalid: boolean;
  /** Whether leaving would lose something. */
  unsaved: boolean;
  saved: boolean;
}

/** A form checked by its contract schema. A refusal lands beside its field, and what was typed stays. */
export function useEditor<Schema extends AnyObjectSchema>(options: {
  schema: Schema;
  initial: DefaultValues<InferType<Schema>>;
  save: (values: InferType<Schema>) => Promise<unknown>;
}): Editor<InferType<Schema>> {
  type Values = InferType<Schema>;
  const form = useForm<Values>({
    defaultValues: options.initial,
    resolver: yupResolver(options.schema) as Resolver<Values>,
  });
  const [refusal, setRefusal] = useState<string | null>(null);
  const [saved, setSaved] = useState(false);
  const { errors, isDirty, isSubmitting } = form.formState;

  async function save(values: Values): Promise<void> {
    setRefusal(null);
    try {
      await options.save(values);
      tick();
      setSaved(true);
    } catch (error) {
      const body = refusalOf(error);
      if (!body) return toast(failureWords(error));
      const fields = Object.entries(body.fields ?? {}).filter(([name]) => form.control._names.mount.has(name));
      for (const [name, message] of fields)
        form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
      if (fields.length === 0) setRefusal(body.message);
    }
  }

  const submit = (): void => void (isSubmitting || form.handleSubmit(save)());
  useEffect(() => setSubmitter(form.control, submit));

  return {
    form,
    control: form.control,
    refusal,
    saved,
    busy: isSubmitting,
    unsaved: isDirty && !saved,
    invalid: Object.keys(errors).length > 0,
    submit,
  };
}
