/* global Buffer, afterAll, afterEach, expect */
const { format } = require('node:util');

// Node has these and Hermes does not, so neither the app nor a library may lean on them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Map.groupBy;
delete globalThis.crypto;

// React Native has this and Node does not.
globalThis.FileReader = class {
  readAsDataURL(downloaded) {
    this.result = `data:image/jpeg;base64,${Buffer.from(downloaded).toString('base64')}`;
    queueMicrotask(() => this.onload?.());
  }
};

const complaints = [];
console.error = console.warn = (...parts) => void complaints.push(format(...parts));
const expectNoComplaints = () => expect(complaints.splice(0)).toEqual([]);
afterEach(expectNoComplaints);

// An app's timers end with its process. Here that is the end of the file.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  globalThis[name] = new Proxy(globalThis[name], {
    apply(start, _self, details) {
      timers.push(start(...details));
      return timers.at(-1);
    },
  });
}
afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
  expectNoComplaints();
});
