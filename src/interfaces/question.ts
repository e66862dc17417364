export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  kind?: 'primary' | 'soft' | 'danger';
}

export interface Question<Value extends string = string> {
  title: string;
  /** A paragraph each. */
  lines?: string[];
  choices: Choice<Value>[];
  /** The words on the way out, where "Cancel" would be unclear. */
  dismissLabel?: string;
}
