import type { ReactElement } from 'react';

interface SliderRowProps {
  label: string;
  value: number;
  max: number;
  unit: string;
  onChange: (value: number) => void;
}

export function SliderRow({ label, value, max, unit, onChange }: SliderRowProps): ReactElement {
  return (
    <label className="panel-row">
      <span>
        {label} <small>{`${Math.round(value)}${unit}`}</small>
      </span>
      <input
        type="range"
        max={max}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}
