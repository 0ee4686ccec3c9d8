import { createContext, useContext } from "react";

/** The device's abilities, as handed to App by its entry point. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
