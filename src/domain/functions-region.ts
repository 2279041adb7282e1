/** Singapore, the Cloud Functions region that the app calls and the functions deploy to. */
export const FUNCTIONS_REGION = "asia-southeast1";
