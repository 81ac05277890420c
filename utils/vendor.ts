/** Brands in one family share an Android variant, and so the same settings. */
export type VendorFamily = 'samsung' | 'xiaomi' | 'huawei' | 'oppo' | 'vivo';

export interface Vendor {
  name: string;
  family: VendorFamily;
}

const VENDORS: Vendor[] = [
  { name: 'Samsung', family: 'samsung' },
  { name: 'Xiaomi', family: 'xiaomi' },
  { name: 'Redmi', family: 'xiaomi' },
  { name: 'POCO', family: 'xiaomi' },
  { name: 'Huawei', family: 'huawei' },
  { name: 'Honor', family: 'huawei' },
  { name: 'OnePlus', family: 'oppo' },
  { name: 'Oppo', family: 'oppo' },
  { name: 'realme', family: 'oppo' },
  { name: 'vivo', family: 'vivo' },
  { name: 'iQOO', family: 'vivo' },
];

/** `manufacturer` is `Build.MANUFACTURER`, whose letter case varies between models. */
export function findVendor(manufacturer: string): Vendor | undefined {
  return VENDORS.find(({ name }) => manufacturer.toLowerCase().includes(name.toLowerCase()));
}
