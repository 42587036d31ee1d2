/* global importScripts */
// Keeps the app's own files for opening offline, and draws notifications. Data is not its business:
// a request for anything but those files goes to the network untouched.

// The build writes this list. It differs for each build, which is what makes browsers update.
importScripts('/app-files.js');
const { version, files, screenRoots } = self.APP;

const APP_CACHE = `app-${version}`;
const SHOWN_CACHE = 'shown-notifications';
const REMEMBERED_IDS = 1000;
/** On a network that hangs, the kept app is better than a blank page. */
const PAGE_WAIT_MS = 3000;

/** The sign-in page and the API share this origin, and are never answered here. */
const isScreen = (url) => screenRoots.includes(new URL(url).pathname.split('/')[1]);

async function keepFiles() {
  const cache = await caches.open(APP_CACHE);
  await cache.addAll(files.map((file) => new Request(file, { cache: 'no-cache' })));
  await self.skipWaiting();
}

async function dropOlderVersions() {
  const older = (await caches.keys()).filter((name) => ![APP_CACHE, SHOWN_CACHE].includes(name));
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path) => caches.match(path, { cacheName: APP_CACHE, ignoreVary: true });

/** The server's page comes first, so a new version is used as soon as it can be reached. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const answer = await Promise.race([fresh, late]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  return (await kept('/index.html')) ?? fresh;
}

self.addEventListener('install', (event) => event.waitUntil(keepFiles()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderVersions()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;

  if (request.mode === 'navigate') {
    if (isScreen(request.url)) event.respondWith(page(request));
  } else if (files.includes(pathname)) {
    event.respondWith(kept(pathname).then((file) => file ?? fetch(request)));
  }
});

/** True the first time that it is asked. The time counts too, since a restored server reuses ids. */
async function isNew({ id, at }) {
  const shown = await caches.open(SHOWN_CACHE);
  const key = `/${encodeURIComponent(`${id} ${at}`)}`;
  if (await shown.match(key)) return false;
  await shown.put(key, new Response());
  const forgotten = (await shown.keys()).slice(0, -REMEMBERED_IDS);
  await Promise.all(forgotten.map((old) => shown.delete(old)));
  return true;
}

const draw = ({ id, title, body, deviceId, at }, silent = false) =>
  self.registration.showNotification(title, {
    body,
    silent,
    tag: id,
    icon: '/icon-192.png',
    timestamp: Date.parse(at),
    data: { deviceId },
  });

const inTurn = (task) => navigator.locks.request(SHOWN_CACHE, task);

self.addEventListener('message', (event) => {
  event.waitUntil(inTurn(async () => (await isNew(event.data)) && draw(event.data)));
});

// Browsers end a subscription whose pushes draw nothing. So one that the open app has shown already
// is drawn again, silently and under the same tag, where it takes the first one's place.
self.addEventListener('push', (event) => {
  const notification = event.data.json();
  event.waitUntil(inTurn(async () => draw(notification, !(await isNew(notification)))));
});

async function openBoiler(deviceId) {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const app = pages.find(({ url }) => isScreen(url));
  if (!app) return self.clients.openWindow(deviceId ? `/boiler/${deviceId}/status` : '/');
  if (deviceId) app.postMessage({ tappedDeviceId: deviceId });
  return app.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openBoiler(event.notification.data.deviceId));
});
