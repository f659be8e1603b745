import type { ReactElement } from 'react';

export type SelectOptions<Value extends string> = [value: Value, label: string][];

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  options: SelectOptions<Value>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;

  function selectOption(index: number): void {
    onChange(options[index]?.[0] ?? value);
  }

  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={(event) => selectOption(event.target.selectedIndex)}>
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
