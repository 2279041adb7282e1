import type { Translation } from "@/locales/types";

export const pinLock: Translation<"pinLock"> = {
  title: "PIN lock",
  on: "Naka-on",
  off: "Naka-off",
  clearedBySignIn:
    "Naalis ang PIN mo nang mag-sign in ka. Puwede kang maglagay ng bago sa Settings.",
  settings: {
    enabled: "Naka-on ang PIN mo",
    disabled: "Panatilihing pribado ang usapang pera",
    description:
      "Kapag may 4-digit PIN, naka-lock ang Siloy pagbukas at kapag isang minuto mo itong iniwan.",
    note: "Sa phone na ito lang ang PIN. Itinatago rin nito ang Siloy sa app switcher.",
    noteAndroid:
      "Sa phone na ito lang ang PIN. Itinatago rin nito ang Siloy sa recent apps at hinaharang ang screenshot.",
  },
  actions: {
    set: "Maglagay ng PIN",
    change: "Palitan ang PIN",
    remove: "Alisin ang PIN",
    biometrics: "Fingerprint o mukha",
  },
  results: {
    set: "May PIN ka na",
    change: "Napalitan ang PIN",
    remove: "Naalis ang PIN",
    biometrics: "Puwede nang mag-unlock gamit ang fingerprint o mukha",
  },
  steps: {
    current: { title: "Ilagay ang kasalukuyang PIN", hint: "Para makumpirmang ikaw ito." },
    choose: {
      title: "Pumili ng bagong PIN",
      hint: "Pumili ng 4 na numerong hindi mahuhulaan ng iba.",
    },
    confirm: { title: "Ilagay ulit", hint: "Para siguradong tama ang napindot mo." },
  },
  pad: {
    progress: "{{digitCount}} sa {{totalCount}} numero ang nailagay",
    backspace: "Burahin ang huling numero",
    incorrect: "Hindi iyon ang PIN mo.",
    incorrectWithTries_one: "Hindi iyan ang PIN mo. {{count}} subok pa bago kailangang maghintay.",
    incorrectWithTries_other:
      "Hindi iyan ang PIN mo. {{count}} na subok pa bago kailangang maghintay.",
    lockout: "Masyadong maraming subok. Subukan ulit pagkalipas ng {{countdown}}.",
    mismatch: "Hindi magkapareho. Pumili ulit ng PIN.",
    storageFailed:
      "Hindi magamit ng Siloy ang secure storage ng phone. Magbakante ng space, saka subukan ulit.",
  },
  unlock: {
    title: "Ilagay ang PIN mo",
    hint: "Naka-lock ang Siloy.",
    forgot: "Nakalimutan ang PIN",
    signOut: "Mag-sign out",
  },
  forgotten: {
    title: "Nakalimutan ang PIN mo?",
    message:
      "Mag-sign out, saka mag-sign in gamit ang password para maalis ito. Kailangan ng internet para doon. Walang mawawala, kahit ang mga hindi pa naka-sync.",
  },
  unreadable: {
    title: "Hindi ma-check ng Siloy ang PIN mo",
    message:
      "Hindi mabasa ang secure storage ng phone, kaya naka-lock muna ang Siloy. Subukan ulit, o mag-sign out at mag-sign in gamit ang password. Walang mawawala.",
  },
  biometrics: {
    title: "I-unlock gamit ang fingerprint o mukha",
    description: "Gagana sa bawat fingerprint o mukhang naka-save sa phone na ito",
    prompt: "I-unlock ang Siloy",
    cancel: "Gamitin ang PIN",
  },
};
