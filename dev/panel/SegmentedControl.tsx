import type {ReactElement} from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  value: Value;
  labelByValue: Record<Value, string>;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  value,
  labelByValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <fieldset className="segmented-control">
      <legend>{label}</legend>
      {(Object.keys(labelByValue) as Value[]).map(option => (
        <label key={option}>
          <input
            type="radio"
            name={label}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {labelByValue[option]}
        </label>
      ))}
    </fieldset>
  );
}
