export interface Choice<Value> {
  value: Value;
  label: string;
}

/** Shared by every control that picks one of a few values. */
export interface ChooserProps<Value, Option = Choice<Value>> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
