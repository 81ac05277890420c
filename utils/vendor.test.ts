import { findVendor } from './vendor';

it.each([
  ['samsung', 'samsung'],
  ['Xiaomi', 'xiaomi'],
  ['Redmi', 'xiaomi'],
  ['POCO', 'xiaomi'],
  ['HUAWEI', 'huawei'],
  ['HONOR', 'huawei'],
  ['OnePlus', 'oppo'],
  ['OPPO', 'oppo'],
  ['realme', 'oppo'],
  ['vivo', 'vivo'],
])('maps manufacturer %s to family %s', (manufacturer, expectedFamily) => {
  expect(findVendor(manufacturer)?.family).toBe(expectedFamily);
});

it.each(['Google', 'unknown', ''])('finds no vendor for manufacturer "%s"', (manufacturer) => {
  expect(findVendor(manufacturer)).toBeUndefined();
});
