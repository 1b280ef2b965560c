// The globals that React Native and Expo install at launch, from the same modules. Their own
// set-up cannot run here, because it calls native modules.
import 'react-native/Libraries/Core/setUpGlobals';
import 'react-native/Libraries/Core/setUpNavigator';
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { installGlobal } from 'expo/src/winter/installGlobal';
import { clearImmediate, setImmediate } from 'react-native/Libraries/Core/Timers/immediateShim';

Object.assign(globalThis, {
  AbortController,
  AbortSignal: installAbortSignalPatch(AbortSignal),
  clearImmediate,
  performance: { now: () => Date.now() },
  queueMicrotask: (callback) => void Promise.resolve().then(callback),
  setImmediate,
});
installGlobal('DOMException', () => require('expo/src/winter/DOMException').DOMException);
installGlobal('Headers', () => require('whatwg-fetch').Headers);
installGlobal('structuredClone', () => require('@ungap/structured-clone').default);
installGlobal('TextDecoder', () => require('expo/src/winter/TextDecoder').TextDecoder);
installGlobal('URL', () => require('expo/src/winter/url').URL);
installGlobal('URLSearchParams', () => require('expo/src/winter/url').URLSearchParams);
Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');

// On a phone the system formats numbers. The Linux VM has a stub that prints "1234.000000", so this
// fake supplies the default English format.
Intl.NumberFormat = class {
  format(number) {
    const [integerDigits, ...fractionDigits] = String(Number(number.toFixed(3))).split('.');
    return [integerDigits.replace(/\B(?=(\d{3})+$)/g, ','), ...fractionDigits].join('.');
  }
};
