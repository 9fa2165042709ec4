// User input for the booth tests. Each step waits until its control is on screen and enabled.

import { fireEvent, screen, userEvent } from '@testing-library/react-native'

export async function pressControl (role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export function pressButton (name) {
  return pressControl('button', name)
}

export async function fillField (label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}
