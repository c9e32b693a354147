import { Platform } from 'react-native';
import { requireTodayWidgetModule } from '../../modules/today-widget';

jest.mock('../../modules/today-widget');

// @bacons/apple-targets reads its native module once, on import.
const extensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
globalThis.expo.modules.ExtensionStorage = extensionStorage;
const { createWidgetBridge } = jest.requireActual('./widgetBridge');

function setUp(platform) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const androidWidget = { setTodayMinutes: jest.fn() };
  requireTodayWidgetModule.mockReturnValue(androidWidget);
  return { androidWidget, widgetBridge: createWidgetBridge() };
}

test('stores the minutes with their date in the app group on iOS', async () => {
  await setUp('ios').widgetBridge.setTodayMinutes(5, '2027-01-11');
  expect(extensionStorage.setString).toHaveBeenCalledWith(
    'dailyTotal',
    '{"localDate":"2027-01-11","minutes":5}',
    'group.app.stillspring',
  );
});

test('reloads the iOS widget after storing', async () => {
  await setUp('ios').widgetBridge.setTodayMinutes(0, '2027-01-11');
  const [storeOrder] = extensionStorage.setString.mock.invocationCallOrder;
  const [reloadOrder] = extensionStorage.reloadWidget.mock.invocationCallOrder;
  expect(reloadOrder).toBeGreaterThan(storeOrder);
});

test('hands the minutes and their date to the Android widget', async () => {
  const { androidWidget, widgetBridge } = setUp('android');
  await widgetBridge.setTodayMinutes(5, '2027-01-11');
  expect(androidWidget.setTodayMinutes).toHaveBeenCalledWith(5, '2027-01-11');
});
