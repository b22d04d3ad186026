const { readSourceFiles } = require('./sourceFiles');

/** By convention, event names are the only string literals of the form "onSomething". */
const EVENT_NAME_PATTERN = /["'](on[A-Z]\w+)["']/g;

function findNames(files, pattern) {
  const names = files.flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match[1]));
  return [...new Set(names)].sort();
}

/** Returns the names that the JavaScript of one module uses. Services name the module `bridge`. */
function readJavaScriptInterface({ moduleDirectory, serviceDirectory }) {
  const serviceFiles = readSourceFiles(serviceDirectory, '.js');
  return {
    moduleNames: findNames(
      readSourceFiles(moduleDirectory, 'index.js'),
      /requireNativeModule\('(\w+)'\)/g
    ),
    functionNames: findNames(serviceFiles, /\bbridge\.(?!addListener)(\w+)\(/g),
    eventNames: findNames(serviceFiles, EVENT_NAME_PATTERN),
  };
}

/** Returns the names that the '.swift' or '.kt' files of one module define. */
function readNativeInterface(moduleDirectory, suffix) {
  const files = readSourceFiles(moduleDirectory, suffix);
  return {
    moduleNames: findNames(files, /\bName\("(\w+)"\)/g),
    functionNames: findNames(files, /\b(?:Async)?Function(?:<\w+>)?\("(\w+)"\)/g),
    eventNames: findNames(files, EVENT_NAME_PATTERN),
  };
}

function readAsyncFunctionNames(moduleDirectory, suffix) {
  const files = readSourceFiles(moduleDirectory, suffix);
  return findNames(files, /\bAsyncFunction(?:<\w+>)?\("(\w+)"\)/g);
}

module.exports = { readAsyncFunctionNames, readJavaScriptInterface, readNativeInterface };
