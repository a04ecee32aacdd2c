import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './form-scroll-view';

const viewport = {
  scrollTop: 1000,
  contains: () => true,
  getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
};

test.each([
  ['a visible input stays', { top: 200, bottom: 250 }, undefined],
  ['a covered input is revealed', { top: 450, bottom: 500 }, [{ y: 1132 }]],
  ['a tall input shows its top', { top: 300, bottom: 900 }, [{ y: 1200 }]],
])('when the keyboard opens, %s', async (_name, inputBox, expectedCall) => {
  const { scrollTo, getNativeScrollRef } = ScrollView.prototype;
  scrollTo.mockClear();
  getNativeScrollRef.mockReturnValue(viewport);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => inputBox });
  await render(<FormScrollView />);

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo.mock.lastCall).toEqual(expectedCall);
});
