// Preloaded into the production server under test, so that it can contact no identity provider.
globalThis.fetch = url => Promise.reject(new Error(`fetch is disabled in tests, got ${url}`))
