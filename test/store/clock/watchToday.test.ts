import { watchToday } from "@/store/clock/watchToday";
import { createAppStore } from "@/store/createAppStore";
import { createFakeServices } from "@/dev/fakes/createFakeServices";

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 11, 31, 23, 45) }));
afterEach(() => jest.useRealTimers());

function startWatching() {
  const services = createFakeServices();
  const store = createAppStore(services);
  store.dispatch(watchToday());
  return { services, store };
}

test("changes today at local midnight", () => {
  const { store } = startWatching();

  jest.advanceTimersByTime(15 * 60_000 - 1);
  expect(store.getState().today).toBe("2026-12-31");
  jest.advanceTimersByTime(1);
  expect(store.getState().today).toBe("2027-01-01");
});

test("changes today when the app returns to the foreground", () => {
  const { services, store } = startWatching();

  jest.setSystemTime(new Date(2027, 0, 5));
  services.lifecycle.emitForeground();

  expect(store.getState().today).toBe("2027-01-05");
});
