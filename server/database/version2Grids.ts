export const VERSION_2_GRIDS = ``;
