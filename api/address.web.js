// The API server also serves the web build.
export const API_URL = window.location.origin;
