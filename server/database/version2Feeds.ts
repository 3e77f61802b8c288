export const VERSION_2_FEEDS = ``;
