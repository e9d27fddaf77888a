import { screen } from "@testing-library/react-native";

import { pressButton, type User } from "./userActions";

/** Replaces the input's text in one change event. */
export async function fillInput(user: User, label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function openNewPreset(user: User) {
  await pressButton(user, /^Preset: /);
  await pressButton(user, "New preset");
}
