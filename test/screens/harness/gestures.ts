import { act, fireEvent, screen } from 'expo-router/testing-library';

type Name = string | RegExp;

/** Presses the control with this name. Of several, the last lies on top. */
export async function press(name: Name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => control && fireEvent.press(control));
}

export async function fill(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a date or time field, and picks `YYYY-MM-DD` or `HH:mm` in the system's picker. */
export async function pick(label: Name, value: string) {
  await press(label);
  const picker = screen.UNSAFE_getByProps({ timeZoneName: 'UTC' });
  const picked = new Date(value.includes(':') ? `2000-01-01T${value}Z` : value);
  await act(async () => fireEvent(picker, 'valueChange', {}, picked));
  await press('Done');
}
