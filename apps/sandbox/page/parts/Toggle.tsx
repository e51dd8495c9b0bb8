interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

export const Toggle = ({ label, on, onChange }: ToggleProps) => (
  <button
    type="button"
    className="toggle"
    role="switch"
    aria-checked={on}
    onClick={() => onChange(!on)}>
    {label}
  </button>
);
