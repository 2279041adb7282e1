import type { Translation } from "@/locales/types";

export const receipts: Translation<"receipts"> = {
  title: "Resibo",
  field: "Resibo (opsyonal)",
  photo: "Litrato ng resibo",
  camera: "Camera",
  gallery: "Gallery",
  view: "Tingnan ang resibo",
  attach: "Maglagay ng resibo",
  attached: "May resibo",
  retained: "Mananatili ang resibong ito kung hindi ka pipili ng iba.",
  replace: "Palitan ang litrato",
  remove: "Alisin ang resibo",
  share: "I-share ang resibo",
  zoomIn: "Palakihin",
  zoomOut: "Paliitin",
  openSettings: "Buksan ang settings",
  unsent: "Naka-save sa phone na ito. Ia-upload ito kapag online ka na ulit.",
  empty: {
    title: "Wala pang resibo",
    message: "Litrato o screenshot ang patunay mo na bayad na ito.",
  },
  notUploaded: {
    title: "Parating na ang litrato",
    message: "Lalabas ito kapag online na ang phone na kumuha nito.",
  },
  notDownloaded: {
    title: "Kumonekta para makita ang resibo",
    message: "Wala pa ito sa phone na ito. Kapag na-download na, mabubuksan din ito offline.",
  },
  errors: {
    cameraDenied:
      "Kailangan ng Siloy ang camera para makunan ang resibo. Payagan ito sa settings, pumili sa gallery, o magpatuloy nang walang resibo.",
    unreadable: "Hindi iyon mabuksan ng Siloy bilang litrato. Pumili ng litrato o screenshot.",
    shareFailed: "Hindi ma-share ang resibo. Tingnan ang koneksyon mo at subukan ulit.",
  },
};
