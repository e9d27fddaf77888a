import { render, screen } from "@testing-library/react-native";

import { StampOverlay } from "../../components/StampOverlay";
import type { StampContent } from "../../domain/stamp";

const CONTENT: StampContent = {
  clock: { time: "9:41", period: "AM", date: "Jan 8, 2027", utcOffset: "UTC−08:00" },
  lines: [{ text: "Kitchen Remodel", role: "title", maxLineCount: 2 }],
};

test("shows every text without system font scaling", () => {
  render(<StampOverlay content={CONTENT} photoSize={{ width: 390, height: 520 }} />);

  for (const text of ["9:41", "AM", "Jan 8, 2027", "UTC−08:00", "Kitchen Remodel"]) {
    expect(screen.getByText(text)).toHaveProp("allowFontScaling", false);
  }
});

test("scales with the photo's shorter side", () => {
  render(<StampOverlay content={CONTENT} photoSize={{ width: 390, height: 520 }} />);
  const { fontSize } = screen.getByText("9:41").props.style;

  screen.rerender(<StampOverlay content={CONTENT} photoSize={{ width: 1000, height: 195 }} />);

  expect(screen.getByText("9:41")).toHaveStyle({ fontSize: fontSize / 2 });
});

test("renders nothing before the photo is measured", () => {
  render(<StampOverlay content={CONTENT} photoSize={{ width: 0, height: 0 }} />);

  expect(screen.toJSON()).toBeNull();
});
