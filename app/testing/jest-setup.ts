import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

// Real SQLite and a real server answer in their own time, outside any act(). Tests wait for what
// they expect to see instead.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// With a cold cache, compiling a file's imports can block for longer than the server keeps an idle
// connection. A whole turn of the event loop lets fetch see that it has closed before reusing it.
beforeAll(async () => {
  await new Promise((resolve) => setImmediate(() => setImmediate(resolve)));
});
