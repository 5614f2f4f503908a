/** A browser's own file chooser offers the camera where there is one. */
export const OFFERS_CAMERA: boolean = false;
