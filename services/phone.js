import { openSettings } from "expo-linking";

import { accessibility, watchSystemSetting } from "./accessibility.js";
import { createCommonServices } from "./common.js";
import { links } from "./links.js";
import { orientation } from "./orientation.js";
import { photoFiles } from "./photoFiles.js";
import { photoPicker } from "./photoPicker.js";
import { createReminderBanners, reminderScheduler } from "./reminders.js";
import { sharing } from "./sharing.js";
import { system } from "./system.js";
import { tilt } from "./tilt.js";

export const createPhoneServices = () => ({
  ...createCommonServices(system),
  accessibility,
  links,
  orientation,
  photoFiles,
  photoPicker,
  reminderScheduler,
  sharing,
  tilt,
  openSystemSettings: openSettings,
  reminderBanners: createReminderBanners(),
  screenReader: watchSystemSetting("isScreenReaderEnabled", "screenReaderChanged"),
});
