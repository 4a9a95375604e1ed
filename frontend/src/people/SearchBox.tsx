import type { ReactElement } from 'react';
import { TextBox } from '@/components/forms/TextField';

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
