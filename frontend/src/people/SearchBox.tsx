import { useEffect, useState, type ReactElement } from 'react';
import { TextBox } from '@/components/forms/TextField';

const PAUSE_MS = 200;

/** The typed text once typing has paused, so that each letter is not a request. */
export function useSettledSearch(typed: string): string {
  const [settled, setSettled] = useState('');
  const search = typed.trim();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(search), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [search]);
  return search && settled;
}

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID: string;
}

export function SearchBox(props: SearchBoxProps): ReactElement {
  return (
    <TextBox
      {...props}
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={254}
    />
  );
}
