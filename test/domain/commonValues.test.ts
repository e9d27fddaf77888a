import { getCommonDetails } from "../../domain/commonValues";
import { buildCapture, buildProject, buildWorkField } from "../support/builders";

const FIELD_LABELS = { room: "Room", crew: "Crew" };

test("keeps the details that every capture has and blanks those that differ", () => {
  const captures = [
    buildCapture({ note: "One", fieldValues: { room: "Hall", crew: "A" }, fieldLabels: FIELD_LABELS }),
    buildCapture({ note: "Two", fieldValues: { room: "Hall" }, fieldLabels: { room: "Room" } }),
  ];

  const { tag, note, values } = getCommonDetails(captures, []);

  expect(tag).toBeNull();
  expect(note).toBeUndefined();
  expect(values.fieldValues).toEqual({ room: "Hall", crew: "" });
});

test("offers the work fields of the captures' projects only", () => {
  const project = buildProject({ workFields: [buildWorkField()] });
  const unrelatedProject = buildProject({ workFields: [buildWorkField({ key: "depth", label: "Depth" })] });
  const captures = [buildCapture(), buildCapture({ projectId: project.id })];

  expect(getCommonDetails(captures, [project, unrelatedProject]).fieldDefinitions).toEqual(
    project.workFields,
  );
});
