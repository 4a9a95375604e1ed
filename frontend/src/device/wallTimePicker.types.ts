export interface WallTimePickerOptions {
  label: string;
  /** What a phone shows until the picker opens. */
  caption: string;
  /** `2027-10-24T10:00`, or empty. */
  value: string;
  onChange: (value: string) => void;
  onEnter?: () => void;
  testID: string;
  box: { minHeight: number; padding: number; color: string; fontSize: number };
}
