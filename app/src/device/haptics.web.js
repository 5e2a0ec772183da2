export async function playSuccessHaptic() {}
