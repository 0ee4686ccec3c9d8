const NOTICE_AFTER_MS = 800;

function showNotice() {
  const notice = document.createElement("main");
  notice.style.cssText = `position: fixed; inset: 0; display: grid; place-content: center; padding: 24px;
    text-align: center; font: 17px/1.5 system-ui, sans-serif; color-scheme: light dark;
    background: light-dark(#E9F3FE, #0E1730); color: light-dark(#12284F, #EEF3FF)`;
  notice.innerHTML = `<h1 style="font-family: Georgia, serif; line-height: 1.2">Liftling is open in another tab</h1>
    <p>Only one tab can use its data at a time.<br>Close the other one, and Liftling will open here.</p>`;
  return document.body.appendChild(notice);
}

/** Resolves once this is the only tab with the app open, since SQLite's file admits only one. */
export function claimTab() {
  return new Promise((resolve) => {
    let notice = null;
    const timeout = setTimeout(() => (notice = showNotice()), NOTICE_AFTER_MS);
    navigator.locks.request("liftling", () => {
      clearTimeout(timeout);
      notice?.remove();
      resolve();
      return new Promise(() => {});
    });
  });
}
