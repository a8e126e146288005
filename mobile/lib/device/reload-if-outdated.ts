/** An installed app has all of its code. */
export async function reloadIfOutdated() {}
