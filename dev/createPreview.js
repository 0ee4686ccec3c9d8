import { enableScreens } from "react-native-screens";

import App from "../App.js";
import { createCommonServices } from "../services/common.js";
import DateTimePicker from "./picker/DateTimePicker.js";
import { addSampleIfAsked } from "./sample.js";
import { accessibility, screenReader } from "./standIns/accessibility.js";
import { photoFiles, photoPicker } from "./standIns/photos.js";
import { reminderBanners, reminderScheduler } from "./standIns/reminders.js";
import { orientation, tilt } from "./standIns/screen.js";
import { capturePng, sharing } from "./standIns/sharing.js";
import { links, openSystemSettings, system } from "./standIns/system.js";

export async function createPreview() {
  // As on a phone, a tab that is not showing is taken out of the page, and out of the keyboard's way.
  enableScreens();
  const services = {
    ...createCommonServices(system),
    ...{ accessibility, screenReader, links, openSystemSettings, orientation, tilt, sharing },
    ...{ photoFiles, photoPicker, reminderBanners, reminderScheduler, capturePng, DateTimePicker },
  };
  // For the console and the browser tests: liftling.links.open("liftling://scene/bubbles").
  globalThis.liftling = services;
  await addSampleIfAsked(services);
  return function Preview() {
    return <App services={services} />;
  };
}
