import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

const REMINDER_LINK = "liftling://home";

let launchLinkTaken = false;

/**
 * Both libraries keep their latest arrival until it is cleared, and store it before they announce
 * it. Taking links only from there, with events as a mere signal, delivers each one once, also
 * when it came before anything was listening. Spotlight and Siri links arrive through Linking too.
 */
function takeLink() {
  const url = Linking.getLinkingURL();
  if (url) Linking.clearInitialURL();
  const reminder = Notifications.getLastNotificationResponse();
  if (reminder) Notifications.clearLastNotificationResponse();
  return url || (reminder ? REMINDER_LINK : null);
}

export const links = {
  /** The link that launched the app, or null. */
  async initial() {
    launchLinkTaken = true;
    return takeLink();
  },

  /** Calls `listener` with each later link, until the returned function is called. */
  subscribe(listener) {
    const deliver = () => {
      const url = takeLink();
      if (url) listener(url);
    };
    const subscriptions = [
      Linking.addEventListener("url", deliver),
      Notifications.addNotificationResponseReceivedListener(deliver),
    ];
    if (launchLinkTaken) deliver();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
