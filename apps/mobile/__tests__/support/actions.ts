import { fireEvent, screen } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

/** Waits for the control, then presses it. */
export async function pressControl(role: Role, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Presses the row or card that shows `text`. */
export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function openTab(name: 'Roster' | 'Jobs' | 'Layout' | 'Inventory' | 'More') {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ to reorder)?$`)));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressMenuAction(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}
