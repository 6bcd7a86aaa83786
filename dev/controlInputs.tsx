import { useDeviceValue } from "./device";

interface BindingProps<T> {
  label: string;
  read(): T;
  write(value: T): void;
}

function useBinding<T extends string | boolean>({
  read,
  write,
}: BindingProps<T>): [T, (value: T) => void] {
  const [value, refresh] = useDeviceValue(read);
  const setValue = (nextValue: T) => {
    write(nextValue);
    refresh();
  };
  return [value, setValue];
}

export function Checkbox(props: BindingProps<boolean>) {
  const [value, setValue] = useBinding(props);
  return (
    <label>
      <input type="checkbox" checked={value} onChange={({ target }) => setValue(target.checked)} />{" "}
      {props.label}
    </label>
  );
}

export function Select<T extends string>({
  options,
  ...props
}: BindingProps<T> & { options: T[] }) {
  const [value, setValue] = useBinding(props);
  return (
    <label>
      {props.label}{" "}
      <select value={value} onChange={({ target }) => setValue(target.value as T)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function TextField(props: BindingProps<string>) {
  const [value, setValue] = useBinding(props);
  return (
    <label>
      {props.label} <input value={value} onChange={({ target }) => setValue(target.value)} />
    </label>
  );
}

/** Returns the `read` and `write` props for one field of a fake's state. */
export function bindField<State, Key extends keyof State>(state: State, key: Key) {
  return {
    read: () => state[key],
    write: (value: State[Key]) => {
      state[key] = value;
    },
  };
}
