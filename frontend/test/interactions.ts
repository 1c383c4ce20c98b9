import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last match, which is in the sheet when one is open. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Types each value into the input with that label. */
export async function fillInputs(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}
