import type { ReactElement } from 'react';
import type { WallTimePickerOptions } from './wallTimePicker.types';

export function useWallTimePicker({
  label,
  value,
  onChange,
  onEnter,
  testID,
  box,
}: WallTimePickerOptions): ReactElement {
  return (
    <input
      type="datetime-local"
      max="9999-12-31T23:59"
      aria-label={label}
      data-testid={testID}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onEnter?.()}
      style={{
        ...box,
        flex: 1,
        minWidth: 'min(100%, 13em)',
        boxSizing: 'border-box',
        fontFamily: 'system-ui, sans-serif',
      }}
    />
  );
}
