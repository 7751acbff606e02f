import { getToastOffset } from '../getToastOffset';

const PHONE = { screenHeight: 800, insets: { top: 40, bottom: 30 }, toastHeight: 50 };

test('without a sheet, toasts clear the tab bar and the home bar', () => {
  expect(getToastOffset({ ...PHONE, sheetLayout: null })).toBe(106);
});

test('toasts sit above a short sheet', () => {
  expect(getToastOffset({ ...PHONE, sheetLayout: { height: 300, dockHeight: 90 } })).toBe(308);
});

test('toasts that would reach the status bar sit above the dock', () => {
  expect(getToastOffset({ ...PHONE, sheetLayout: { height: 710, dockHeight: 90 } })).toBe(98);
});
