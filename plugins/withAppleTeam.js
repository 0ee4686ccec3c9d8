/** Signs the app and its widget with the team that APPLE_TEAM_ID names, if it is set. */
module.exports = (config) => {
  const appleTeamId = process.env.APPLE_TEAM_ID;
  return appleTeamId ? { ...config, ios: { ...config.ios, appleTeamId } } : config;
};
