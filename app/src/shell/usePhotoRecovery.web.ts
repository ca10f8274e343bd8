/** A browser's file chooser leaves no pending result. */
export const usePhotoRecovery = () => async () => undefined;
