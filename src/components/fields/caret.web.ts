export function caretAfter(event: { target: HTMLInputElement }): number {
  return event.target.selectionEnd ?? event.target.value.length;
}

export function placeCaret(input: HTMLInputElement, at: number): void {
  input.setSelectionRange(at, at);
}
