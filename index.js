import { registerRootComponent } from "expo";

import App from "./App.js";
import SystemDateTimePicker from "./components/ui/SystemDateTimePicker.js";
import { createPhoneServices } from "./services/phone.js";

const services = { ...createPhoneServices(), DateTimePicker: SystemDateTimePicker };

registerRootComponent(function Liftling() {
  return <App services={services} />;
});
