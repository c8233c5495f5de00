import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "@/test/support/renderApp";

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function pressControl(name: string | RegExp, role = "button") {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
