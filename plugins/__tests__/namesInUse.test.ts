import assert from "node:assert/strict";
import { test } from "node:test";

import namesInUse from "../namesInUse";

const names = (source) => namesInUse("lib", source, "a.tsx").sort();

test("comments, aliases and line breaks in an import hide no name", () => {
  assert.deepEqual(
    names(`import {
      configureStore, // makes the store
      /* } from "lib" */ createSlice as slice,
      type Store,
    } from 'lib';
    import { other } from "lib/other";
    export { connect } from "lib";`),
    ["configureStore", "connect", "createSlice"],
  );
});

test("a namespace gives the members that are used as values, with type arguments too", () => {
  assert.deepEqual(
    names(`import * as schema from "lib";
    import type { Only } from "lib";
    const a: schema.Type<1> = schema.custom<1>(schema.iso.date());
    const b = (schema) => <p>{schema.shadowed}</p>;`),
    ["custom", "iso"],
  );
});

for (const source of [
  'import * as z from "lib"; const { object } = z;',
  'import * as z from "lib"; z[name]();',
  'import z from "lib";',
  'export * from "lib";',
  'await import("lib");',
])
  test(`the build stops at ${source}`, () =>
    assert.throws(() => names(source), /a\.tsx:1 uses "lib" as a whole/));
