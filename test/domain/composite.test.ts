import { getCompositeContent } from "../../domain/composite";
import { buildCapture, buildFix } from "../support/builders";

const TIME_FORMAT = { dateFormat: "MMM d, yyyy", uses24HourClock: false } as const;
const PHOTOS = {
  before: buildCapture({ takenAt: "2027-01-06T08:20:00.000-08:00", recovered: true }),
  after: buildCapture({ takenAt: "2027-01-08T23:15:00.000-05:00", location: buildFix() }),
};

test("each stamp has its photo's time and the recovered label, and no location", () => {
  expect(getCompositeContent(PHOTOS, null, null, TIME_FORMAT).stamps).toMatchObject({
    before: {
      clock: { date: "Jan 6, 2027", time: "8:20", period: "AM", utcOffset: "UTC−08:00" },
      lines: [{ text: "Time estimated, fingerprint recorded later" }],
    },
    after: { clock: { date: "Jan 8, 2027", time: "11:15", period: "PM", utcOffset: "UTC−05:00" }, lines: [] },
  });
});

test("the heading and the file name have the project and the title", () => {
  expect(getCompositeContent(PHOTOS, "Kitchen Remodel", "Sink wall", TIME_FORMAT)).toMatchObject({
    heading: "Kitchen Remodel · Sink wall",
    fileName: "20270108_Before-After_Kitchen-Remodel_Sink-wall.jpg",
  });
});

test("long names with path characters give a valid file name", () => {
  const { fileName } = getCompositeContent(PHOTOS, "../Café: 1/2", "x".repeat(80), TIME_FORMAT);

  expect(fileName).toMatch(/^20270108_Before-After_[\w-]{78}\.jpg$/);
});
