import { type ReactElement, useId } from 'react';

type Props<Value extends string> = {
  label: string;
  /** Labels by value. */
  options: Record<Value, string>;
  defaultValue?: Value;
  onChange: (value: Value) => void;
};

export default function SelectField<Value extends string>({
  label,
  options,
  defaultValue,
  onChange,
}: Props<Value>): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        defaultValue={defaultValue}
        onChange={event => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
