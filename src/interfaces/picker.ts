export interface PickerOption {
  value: string;
  label: string;
  /** Other words that find it, such as its name in the other language. */
  aliases?: string;
}
