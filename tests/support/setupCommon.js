import { configureGlobal } from 'fast-check';
import { format } from 'node:util';

// Property tests are reproducible. Set PROPERTY_SEED and PROPERTY_RUN_COUNT to explore further.
configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
});

const unexpectedMessages = [];

beforeEach(() => {
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      unexpectedMessages.push(format(...parts));
    });
  }
});

// Any warning or logged error fails the test that caused it.
afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
