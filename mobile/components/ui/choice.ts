export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line in a picker, which its search reads too. */
  detail?: string;
  /** A number on a chip. */
  count?: number;
}

/** What chips, segments and pickers all take. */
export interface OneOf<Value> {
  /** What is being chosen. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
