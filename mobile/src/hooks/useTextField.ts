import { useState } from 'react';
import type { ZodType } from 'zod';
import { useT } from '../context/preferences';
import { problemOf } from '../locales/problems';

export interface TextInputState {
  /** Props for a `Field`. */
  field: { label: string; value: string; problem: string | null; onChangeText: (text: string) => void };
  /** The tidied text, or undefined after putting the problem beside the field. */
  submit: () => string | undefined;
}

/** `most` is the limit that `schema` holds the text to. */
export function useTextField(
  label: string,
  schema: ZodType<string>,
  most: number,
  initial = '',
): TextInputState {
  const t = useT();
  const [value, setValue] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const result = schema.safeParse(value);
  // An empty field is not a mistake until the user tries to save it.
  const problem = submitted || value.trim() ? problemOf(result, most, t) : null;
  return {
    field: { label, value, problem, onChangeText: setValue },
    submit: () => {
      setSubmitted(true);
      return result.data;
    },
  };
}
