/** The bundle identifier on iOS and the package name on Android. */
export const APP_ID = 'app.forelook';

/** The subscription's product id in both stores. */
export const PLUS_PRODUCT_ID = 'app.forelook.plus';

/** The only address that the server hands a platform sign-in back to. */
export const SIGN_IN_RETURN_URL = 'forelook://sign-in';
