import type { TextInput, TextInputChangeEvent } from 'react-native';

// Both platforms send the selection with a change, though the published types leave it out.
type Change = TextInputChangeEvent['nativeEvent'] & { selection: { end: number } };

export function caretAfter(event: TextInputChangeEvent): number {
  return (event.nativeEvent as Change).selection.end;
}

export function placeCaret(input: TextInput, at: number): void {
  input.setSelection(at, at);
}
