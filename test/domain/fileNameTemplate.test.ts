import fc from "fast-check";

import { getTemplateError, insertToken, listTemplateFieldKeys } from "../../domain/fileNameTemplate";

describe("getTemplateError", () => {
  test.each([
    "{date:YYYYMMDD}",
    "{seq}",
    "Site {time:HHmmss}_{project}_{preset}_{field:room}_{seq}",
    "{ SEQ }",
    "{field:комната}_{seq}",
  ])("accepts %s", (template) => {
    expect(getTemplateError(template)).toBeNull();
  });

  test.each(["", "  ", "photo", "seq", "{project}_{time:HHmmss}", "{field:seq}"])(
    "requires a date or seq token in %j",
    (template) => {
      expect(getTemplateError(template)).toMatch(/^Add Date or Number/);
    },
  );

  test.each(["{client}", "{date}", "{date:DDMMYYYY}", "{field:}", "{}", "{constructor}"])(
    "quotes the unknown token %s",
    (token) => {
      expect(getTemplateError(`{seq}_${token}`)).toContain(`“${token}” isn’t`);
    },
  );

  test.each([
    ["{seq}_{project", "“{project” needs a closing }."],
    ["{project_{seq}", "“{project” needs a closing }."],
    ["{{seq}", "“{” needs a closing }."],
    ["{seq}_project}", "“project}” needs an opening {."],
  ])("quotes the unbalanced token in %s", (template, expectedError) => {
    expect(getTemplateError(template)).toBe(expectedError);
  });

  test.each([
    [199, null],
    [200, null],
    [201, "Use 200 characters or fewer."],
  ])("at %i characters returns %j", (length, expectedError) => {
    expect(getTemplateError("{seq}".padEnd(length, "a"))).toBe(expectedError);
  });
});

describe("insertToken", () => {
  test.each([
    ["into an empty template", "", 0, 0, "{preset}"],
    ["at the end, after a separator that it adds", "{seq}", 5, 5, "{seq}_{preset}"],
    ["at the start, before a separator that it adds", "{seq}", 0, 0, "{preset}_{seq}"],
    ["without doubling a separator", "a-_{seq}", 2, 2, "a-{preset}_{seq}"],
    ["after the token that holds the cursor", "{project}_{seq}", 3, 3, "{project}_{preset}_{seq}"],
    ["in place of the selection", "abc_{seq}", 0, 3, "{preset}_{seq}"],
    ["in place of a partly selected token", "{project}_{seq}", 1, 8, "{preset}_{seq}"],
  ])("inserts %s", (_description, template, start, end, expectedTemplate) => {
    expect(insertToken(template, { start, end }, "{preset}").template).toBe(expectedTemplate);
  });

  test("puts the cursor after the inserted token", () => {
    expect(insertToken("ab{seq}", { start: 2, end: 2 }, "{preset}").cursorIndex).toBe("ab_{preset}".length);
  });

  test("keeps a valid template valid at every cursor index", () => {
    const template = "Job {date:YYYYMMDD}{project}-{field:room}_x";
    fc.assert(
      fc.property(fc.nat(template.length), (index) => {
        const result = insertToken(template, { start: index, end: index }, "{preset}");
        expect(getTemplateError(result.template)).toBeNull();
      }),
      { seed: 1 },
    );
  });
});

test("listTemplateFieldKeys returns the normalized key of each field token", () => {
  expect(listTemplateFieldKeys("{Field: Room }_{seq}_{field:Permit No}")).toEqual(["room", "permit-no"]);
});
