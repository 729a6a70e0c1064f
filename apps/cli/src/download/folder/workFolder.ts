/** Where a download keeps its cache and unfinished layers, inside the sources folder. */
export const WORK_FOLDER = '.download';
