/** The id of the non-consumable product in App Store Connect and the Play Console. */
export const PASS_PRODUCT_ID: string = process.env.EXPO_PUBLIC_PASS_PRODUCT_ID || 'kaarna_pass';
