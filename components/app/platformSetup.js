// Phones need none. The browser's is in this file's `.web.js` twin.
