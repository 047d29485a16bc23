import { format } from 'node:util';

// React Navigation's stack and react-native-modal still import it.
const NOT_OURS = /^InteractionManager has been deprecated/;

/** Every error and warning. A test fails if it leaves one here. */
export const complaints = [];

for (const level of ['error', 'warn']) {
  jest.spyOn(console, level).mockImplementation((...words) => {
    if (!NOT_OURS.test(words[0])) complaints.push(format(...words));
  });
}
