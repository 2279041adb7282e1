// React Native and Chromium define `requestIdleCallback`; Safari and Node do not.
globalThis.requestIdleCallback ??= (callback) => Number(setTimeout(callback, 0));
