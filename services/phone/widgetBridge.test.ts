import { requireTodayWidgetModule } from '../../modules/today-widget';
import { createWidgetBridge } from './widgetBridge';

jest.mock('../../modules/today-widget');

function setUp() {
  const widget = { setTodayMinutes: jest.fn() };
  requireTodayWidgetModule.mockReturnValue(widget);
  return { widget, widgetBridge: createWidgetBridge() };
}

test('hands the minutes and their date to the widget', async () => {
  const { widget, widgetBridge } = setUp();
  await widgetBridge.setTodayMinutes(5, '2027-01-11');
  expect(widget.setTodayMinutes).toHaveBeenCalledWith(5, '2027-01-11');
});

test('rejects when the total cannot be stored', async () => {
  const { widget, widgetBridge } = setUp();
  widget.setTodayMinutes.mockRejectedValue(new Error('The disk is full'));
  await expect(widgetBridge.setTodayMinutes(5, '2027-01-11')).rejects.toThrow('The disk is full');
});
