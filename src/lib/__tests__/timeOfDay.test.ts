import { partsOfTime, timeOfDay } from "../timeOfDay";

test("a time of day is written as HH:mm, with the picker's hour 24 as midnight", () => {
  expect([timeOfDay(8, 5), timeOfDay(24, 0)]).toEqual(["08:05", "00:00"]);
  expect(partsOfTime("08:05")).toEqual({ hour: 8, minute: 5 });
});
