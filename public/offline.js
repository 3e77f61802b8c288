// The service worker keeps a copy of the app, so that it opens with no signal.
addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));
