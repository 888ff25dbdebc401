import { localDateOf } from "../../calendar";
import { timeInWords } from "../../dateWords";
import { ownDate, utcOffsetAt } from "../localTime";

const TIME = "2027-01-08T04:50:00.000Z";
const onTheClock = (instant) =>
  instant.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });

test.each([
  ["New York", -300, "2027-01-07", [23, 50]],
  ["London", 0, "2027-01-08", [4, 50]],
  ["Kathmandu", 345, "2027-01-08", [10, 35]],
])(
  "a record made in %s keeps its date and time wherever it is read",
  (_place, offset, date, [hour, minute]) => {
    expect(ownDate(TIME, offset)).toBe(date);
    expect(timeInWords(TIME, offset)).toBe(
      onTheClock(new Date(2027, 0, 8, hour, minute)),
    );
  },
);

test("one without an offset is read in the device's zone, like one made there", () => {
  const instant = new Date(TIME);
  for (const offset of [undefined, utcOffsetAt(instant)]) {
    expect(ownDate(TIME, offset)).toBe(localDateOf(instant));
    expect(timeInWords(TIME, offset)).toBe(onTheClock(instant));
  }
});
