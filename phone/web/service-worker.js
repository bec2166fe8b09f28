// The web app's service worker. scripts/offline-worker.js bundles it into the export.
import "./offline"
import "./notifications"
