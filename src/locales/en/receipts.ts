export const receipts = {
  title: "Receipt",
  field: "Receipt (optional)",
  photo: "Photo of the receipt",
  camera: "Camera",
  gallery: "Gallery",
  view: "View receipt",
  attach: "Attach a receipt",
  attached: "Receipt attached",
  retained: "This receipt stays, unless you choose another.",
  replace: "Replace the photo",
  remove: "Remove receipt",
  share: "Share receipt",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  openSettings: "Open settings",
  unsent: "Saved on this phone. It will upload when you're back online.",
  empty: {
    title: "No receipt yet",
    message: "A photo or a screenshot is your proof that this was paid.",
  },
  notUploaded: {
    title: "The photo is on its way",
    message: "It will show once the phone that took it is online.",
  },
  notDownloaded: {
    title: "Connect to see this receipt",
    message: "It isn't on this phone yet. After one download, it also opens offline.",
  },
  errors: {
    cameraDenied:
      "Siloy needs the camera to take a photo of your receipt. Allow it in settings, pick one from the gallery, or go on without a receipt.",
    unreadable: "Siloy couldn't open that as a photo. Choose a picture or a screenshot.",
    shareFailed: "The receipt couldn't be shared. Check your connection and try again.",
  },
} as const;
