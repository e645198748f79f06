import { act, fireEvent, screen } from '@testing-library/react-native';

// An action is one tap, or typing into one field. The count restarts with each test.
let actionCount = 0;

beforeEach(() => {
  actionCount = 0;
});

export function getActionCount() {
  return actionCount;
}

/** Waits for the control with the accessible `name` and taps it. */
export async function tapControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  actionCount += 1;
  await act(async () => {
    if (role === 'switch') fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
    else fireEvent.press(control);
  });
}

export function openTab(name) {
  return tapControl(new RegExp(`^${name} tab`), /button|tab/);
}

/** Replaces the text of the field with `label`. A field that does not focus itself costs a tap first. */
export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  actionCount += field.props.autoFocus ? 1 : 2;
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}
