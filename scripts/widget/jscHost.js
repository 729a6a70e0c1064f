// Does in the `jsc` shell what TimelineScript.swift does on a phone.
const { load, print, readFile, readline } = globalThis;
const [folder, request] = globalThis.arguments;

// The shell adds these, and an app's JSContext lacks them.
for (const name of ['atob', 'btoa', 'console', 'performance', 'setTimeout']) {
  Reflect.deleteProperty(globalThis, name);
}

const filesRead = [];
globalThis.readWidgetFile = (name) => {
  filesRead.push(name);
  try {
    return readFile(`${folder}/${name}`);
  } catch {
    return '';
  }
};

const { shared, nowMs, rowCount, language } = JSON.parse(decodeURIComponent(request));
load(`${folder}/script.js`);
print(globalThis.widgetTimeline(shared, nowMs, rowCount, language));
print(JSON.stringify(filesRead));

// Stays alive until its input is closed, so that its memory can be read.
readline();
