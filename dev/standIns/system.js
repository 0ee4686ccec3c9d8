/** A browser has no widgets, search index or suspension to look after. */
export const system = {
  databaseDirectory: undefined,
  guard: (work) => work(),
  offsetAt: (instant) => 0 - new Date(instant).getTimezoneOffset(),
  refreshWidgets() {},
  prepare() {},
  speak: (text) => speechSynthesis.speak(new SpeechSynthesisUtterance(text)),
};

const launchLink = `liftling:/${location.pathname}`;
const listeners = new Set();

/** The page's address is the link that launched the app, and `open` delivers one while it runs. */
export const links = {
  initial: async () => launchLink,
  open: (link) => listeners.forEach((listener) => listener(link)),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** A page cannot open the browser's settings, so this says where they are. */
export async function openSystemSettings() {
  window.alert(
    "To allow the camera or notifications, select the icon at the left of the address bar.",
  );
}
