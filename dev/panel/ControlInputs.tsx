import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { controlStore } from '../stand-ins/controls';
import type { Controls } from '../stand-ins/controls';

type BooleanControlName = {
  [Name in keyof Controls]: Controls[Name] extends boolean ? Name : never;
}[keyof Controls];

export const ControlCheckbox = ({
  label,
  name,
}: {
  label: string;
  name: BooleanControlName;
}): ReactElement => (
  <label>
    {label}
    <input
      type="checkbox"
      name={name}
      checked={useStore(controlStore, controls => controls[name])}
      onChange={event =>
        controlStore.setState({ [name]: event.target.checked })
      }
    />
  </label>
);

type SelectProps<Name extends keyof Controls> = {
  label: string;
  name: Name;
  options: Controls[Name][];
  onChange?: () => void;
};

export const ControlSelect = <Name extends keyof Controls>({
  label,
  name,
  options,
  onChange,
}: SelectProps<Name>): ReactElement => (
  <label>
    {label}
    <select
      aria-label={label}
      name={name}
      value={String(useStore(controlStore, controls => controls[name]))}
      onChange={event => {
        controlStore.setState({ [name]: options[event.target.selectedIndex] });
        onChange?.();
      }}
    >
      {options.map(String).map(option => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
