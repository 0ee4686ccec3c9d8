const USUAL_FONT_SIZE = 16;

const liveRegion = document.createElement("div");
liveRegion.ariaLive = "polite";
liveRegion.style.cssText =
  "position: fixed; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)";
document.body.append(liveRegion);

export const accessibility = {
  // The browser's font size setting stands in for the phone's text size.
  textZoom: parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,

  announce(message) {
    // A browser speaks alerts by itself.
    const alerts = [...document.querySelectorAll("[role=alert]")];
    liveRegion.textContent = alerts.some((alert) => alert.textContent.includes(message))
      ? ""
      : message;
  },
};

/** A page cannot tell. Moving the focus counts as activity, which serves the same end. */
export const screenReader = { isOn: () => false };
