export const VERSION_2_CONTENT = ``;
