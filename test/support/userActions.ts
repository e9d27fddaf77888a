import { screen, type userEvent } from "@testing-library/react-native";

export type User = ReturnType<typeof userEvent.setup>;

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}
