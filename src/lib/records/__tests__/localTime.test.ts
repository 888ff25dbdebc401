import { localDateOf } from "../../calendar";
import { timeInWords } from "../../timeOfDay";
import { ownDate, ownTimeInWords, utcOffsetAt } from "../localTime";

const TIME = "2027-01-08T04:50:00.000Z";

test.each([
  ["New York", -300, "2027-01-07", [23, 50]],
  ["London", 0, "2027-01-08", [4, 50]],
  ["Kathmandu", 345, "2027-01-08", [10, 35]],
])(
  "a record made in %s keeps its date and time wherever it is read",
  (_place, offset, date, [hour, minute]) => {
    expect(ownDate(TIME, offset)).toBe(date);
    expect(ownTimeInWords(TIME, offset)).toBe(
      timeInWords(new Date(2027, 0, 8, hour, minute)),
    );
  },
);

test("one without an offset is read in the device's zone, like one made there", () => {
  const instant = new Date(TIME);
  for (const offset of [undefined, utcOffsetAt(instant)]) {
    expect(ownDate(TIME, offset)).toBe(localDateOf(instant));
    expect(ownTimeInWords(TIME, offset)).toBe(timeInWords(instant));
  }
});
