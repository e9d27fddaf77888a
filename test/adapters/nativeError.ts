/** A rejection as an Expo module reports it. */
export const createNativeError = (code: string) => Object.assign(new Error(code), { code });
