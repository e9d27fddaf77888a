import { screen, type userEvent } from "@testing-library/react-native";

import { pressButton } from "./captureDetailActions";

type User = ReturnType<typeof userEvent.setup>;

/** Replaces the input's text in one change event. */
export async function fillInput(user: User, label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function openNewPreset(user: User) {
  await pressButton(user, /^Preset: /);
  await pressButton(user, "New preset");
}
