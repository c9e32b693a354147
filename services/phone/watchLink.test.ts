import { NativeModule } from 'expo';
import { Platform } from 'react-native';
import { requireWatchLinkModule } from '../../modules/watch-link';
import { createWatchLink } from './watchLink';

jest.mock('../../modules/watch-link');

const MESSAGE = { id: '6f1c2b9e-4d3a-4c57-9a68-0b7e5d21c3f4', payload: '{"version":1}' };

function setUp(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const native = Object.assign(new NativeModule(), {
    getPendingMessages: jest.fn().mockResolvedValue([MESSAGE]),
    acknowledgeMessage: jest.fn(),
    requestSampleDeletion: jest.fn(),
  });
  requireWatchLinkModule.mockReturnValue(native);
  return { native, watchLink: createWatchLink() };
}

test('returns the messages of the native inbox unread', async () => {
  expect(await setUp('ios').watchLink.getPendingMessages()).toEqual([MESSAGE]);
});

test('acknowledges a message by its id', async () => {
  const { native, watchLink } = setUp('ios');
  await watchLink.acknowledgeMessage(MESSAGE.id);
  expect(native.acknowledgeMessage).toHaveBeenCalledWith(MESSAGE.id);
});

test('rejects a deletion request that could not be stored', async () => {
  const { native, watchLink } = setUp('ios');
  native.requestSampleDeletion.mockRejectedValue(new Error('No space left on device'));
  await expect(watchLink.requestSampleDeletion(MESSAGE.id)).rejects.toThrow('No space left');
});

test('reports arrivals until the listener is removed', () => {
  const { native, watchLink } = setUp('ios');
  const listener = jest.fn();
  const unsubscribe = watchLink.addMessageListener(listener);
  native.emit('onWatchMessage');
  unsubscribe();
  native.emit('onWatchMessage');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('has an empty inbox on Android', async () => {
  expect(await setUp('android').watchLink.getPendingMessages()).toEqual([]);
});
