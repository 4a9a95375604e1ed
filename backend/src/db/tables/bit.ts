/** Both databases store a boolean as 0 or 1, and a time as ISO text. */
export type Bit = 0 | 1;

export function bit(value: boolean): Bit {
  return value ? 1 : 0;
}
