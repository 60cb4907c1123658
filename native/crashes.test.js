import { createCrashes } from './crashes';

test('a fatal error reaches the listener, and no longer ends the app', () => {
  const standard = jest.fn();
  const listener = jest.fn();
  const [fatal, slight] = [new Error('fatal'), new Error('slight')];
  ErrorUtils.setGlobalHandler(standard);

  const stop = createCrashes().watch(listener);
  ErrorUtils.reportFatalError(fatal);
  ErrorUtils.reportError(slight);
  stop();
  ErrorUtils.reportFatalError(fatal);

  expect(listener.mock.calls).toEqual([[fatal]]);
  expect(standard.mock.calls).toEqual([
    [fatal, false],
    [slight, false],
    [fatal, true],
  ]);
});
