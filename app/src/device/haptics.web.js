export async function buzz() {}
