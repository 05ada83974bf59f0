/** In a browser the app keeps no files. */
export async function wipeCachedFiles(): Promise<void> {}
