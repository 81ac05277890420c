import { createFakeClock } from './fake-clock';

test('runs timers in due order, each at its due time', async () => {
  const clock = createFakeClock(1000);
  const runTimes: number[] = [];
  clock.startTimer(() => runTimes.push(clock.getTime()), 20);
  clock.startTimer(() => runTimes.push(clock.getTime()), 10);

  await clock.advance(50);

  expect(runTimes).toEqual([1010, 1020]);
});

test('runs a timer that a promise starts during the advance', async () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  clock.startTimer(() => void Promise.resolve().then(() => clock.startTimer(callback, 10)), 10);

  await clock.advance(20);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a wall-clock change does not run a timer', async () => {
  const clock = createFakeClock(0);
  const callback = jest.fn();
  clock.startTimer(callback, 10);

  clock.setTime(5000);
  await clock.advance(9);

  expect(callback).not.toHaveBeenCalled();
  expect(clock.getTime()).toBe(5009);
});
