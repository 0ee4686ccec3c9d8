/**
 * Starts the app's JavaScript afresh over stand-ins for native modules, so that each library's own
 * JavaScript still runs. `standIns` maps a module's name to its members, or to null for a module
 * that the build lacks. Returns the modules, which can `emit` events.
 */
export function launchWith(standIns) {
  jest.resetModules();
  const core = require("expo-modules-core");
  const { requireNativeModule, requireOptionalNativeModule } = core;
  const modules = {};
  for (const [name, members] of Object.entries(standIns)) {
    modules[name] =
      members && Object.assign(new core.NativeModule(), members, { __expo_module_name__: name });
  }
  const preferStandIn = (find) => (name) => (name in modules ? modules[name] : find(name));
  core.requireNativeModule = preferStandIn(requireNativeModule);
  core.requireOptionalNativeModule = preferStandIn(requireOptionalNativeModule);
  return modules;
}
