/** A phone asks whether to use the camera or the gallery. */
export const OFFERS_CAMERA: boolean = true;
