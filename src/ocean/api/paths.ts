/** Addresses that the server answers itself. Any other page is a screen of the browser app. */
export const SERVER_PATHS =
  /^\/(layers|forecasts|changes|tides|content|alerts|admin|health|checkout|push|openapi\.json)([/?]|$)/;
