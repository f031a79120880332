// A browser has no iCloud sign-in.
export const isICloudAvailable = async (): Promise<boolean> => false;
