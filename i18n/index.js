import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import animalWords from "../locales/en/animalWords.js";
import app from "../locales/en/app.json";

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...app, animalWords } } },
  lng: "en",
  initAsync: false,
  // React shows every value as text.
  interpolation: { escapeValue: false },
});

export default i18n;
