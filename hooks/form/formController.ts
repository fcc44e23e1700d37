import { useState } from 'react';
import { problemMessage } from '@/constants/calculator';
import type { Input } from '@/src/domain/answer';
import type { DataSet } from '@/src/domain/dataSet';
import type { Problems } from '@/src/domain/form/calculate';
import type { Form, FormEdit } from '@/src/domain/form/form';
import { useSettings } from '../useSettings';

/** What the input components need. Calculator and "Weather changed" each provide one. */
export interface FormController {
  form: Form;
  dataSet: DataSet;
  editForm: (edit: FormEdit) => void;
  errors: Partial<Record<Input, string>>;
}

/**
 * Turns `problems` into field messages. A field gets its message when a submit finds it invalid,
 * and loses it once it is valid, so a field that is being filled in shows none.
 */
export function useFieldErrors(problems: Problems | null) {
  const { tempUnit } = useSettings();
  const [flaggedInputs, setFlaggedInputs] = useState<Input[]>([]);
  const [submitCount, setSubmitCount] = useState(0);

  const errors: FormController['errors'] = {};
  for (const input of flaggedInputs) {
    const problem = problems?.[input];
    if (problem) errors[input] = problemMessage(input, problem, tempUnit);
  }

  /** Flags the fields in `submittedProblems`, and returns true if there are none. */
  function validateFields(submittedProblems: Problems | null): boolean {
    // Skips a re-render of the whole form on the usual, valid submit.
    if (submittedProblems === null && flaggedInputs.length === 0) return true;
    setFlaggedInputs(Object.keys(submittedProblems ?? {}) as Input[]);
    setSubmitCount(submitCount + 1);
    return submittedProblems === null;
  }

  return { errors, submitCount, validateFields };
}
