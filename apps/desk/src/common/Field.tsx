import { useId } from 'react';
import type { UseFormReturn } from 'react-hook-form';

export interface FieldSpec {
  label: string;
  hint?: string;
  initial?: string;
  optional?: boolean;
  type?: 'email' | 'tel' | 'date';
  inputMode?: 'numeric' | 'decimal';
  autoComplete?: string;
  /** Words by value. */
  choices?: Record<string, string>;
  problem?(typed: string): string | undefined;
}

export type Typed = Record<string, string>;

export function Field({
  form,
  name,
  ...spec
}: FieldSpec & { form: UseFormReturn<Typed>; name: string }) {
  const id = useId();
  const {
    label,
    hint,
    optional,
    choices,
    type,
    inputMode,
    autoComplete = 'off',
  } = spec;
  const problem = form.formState.errors[name]?.message;
  const control = {
    id,
    'aria-invalid': Boolean(problem),
    'aria-describedby': `${id}-note`,
    ...form.register(name, {
      setValueAs: (typed: string) => typed.trim(),
      validate: typed =>
        typed ? spec.problem?.(typed) : optional || 'Fill this in.',
    }),
  };
  return (
    <div className="field">
      <label htmlFor={id}>
        {label}
        {optional && <span className="soft"> (optional)</span>}
      </label>
      {choices ? (
        <select {...control}>
          {Object.entries(choices).map(([value, words]) => (
            <option key={value} value={value}>
              {words}
            </option>
          ))}
        </select>
      ) : (
        <input {...control} {...{ type, inputMode, autoComplete }} />
      )}
      <p id={`${id}-note`} className={problem ? 'wrong' : 'soft'}>
        {problem ?? hint}
      </p>
    </div>
  );
}
