import { withReadTimeout } from "../readTimeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a read is given up after 3 s", async () => {
  const outcome = withReadTimeout(new Promise(() => {})).catch(
    ({ message }) => message,
  );
  await jest.advanceTimersByTimeAsync(3000);
  expect(await outcome).toMatch(/storage isn't answering/);
});

test("a read survives a freeze, after which every overdue timer fires first", async () => {
  let finish;
  const outcome = withReadTimeout(new Promise((done) => (finish = done)));
  jest.runOnlyPendingTimers();
  finish("row");
  expect(await outcome).toBe("row");
});
