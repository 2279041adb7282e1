import type { Translation } from "@/locales/types";

export const settings: Translation<"settings"> = {
  sections: {
    preferences: "Ayos ng app",
    data: "Data mo",
    support: "Tulong at impormasyon",
    account: "Account at seguridad",
  },
  links: {
    premium: "Premium",
    reminders: "Mga paalala",
    invites: "Mga invite",
    backup: "Backup at restore",
    importExport: "Import at export",
    help: "Tulong",
    about: "Tungkol sa Siloy",
    privacy: "Privacy",
    terms: "Mga tuntunin",
  },
  profile: {
    title: "Palitan ang pangalan",
    addName: "Ilagay ang pangalan mo",
    premiumBadge: "Premium member",
    hint: "Ito ang makikita ng mga ka-share mo sa utang at bayarin.",
    saved: "Na-save ang pangalan",
  },
  appearance: {
    title: "Itsura",
    theme: "Tema",
    themes: { system: "Gaya ng phone", light: "Maliwanag", dark: "Madilim" },
    accent: "Kulay",
    accents: {
      blue: "Asul",
      green: "Berde",
      teal: "Teal",
      purple: "Ube",
      terracotta: "Terracotta",
      rose: "Rosas",
      bronze: "Tanso",
      graphite: "Abo",
    },
    outfit: "Suot ni Siloy",
    outfits: { none: "Simple", salakot: "Salakot", sampaguita: "Sampaguita", sunglasses: "Shades" },
    premiumOption: "{{name}}, kasama sa Premium",
    premiumHint: "Kasama sa Premium ang mga kulay at suot na may kandado.",
    previewTitle: "Ibagay ang Siloy sa iyo",
    previewMessage: "Susunod ang mga pinili mo sa bawat phone kung saan ka naka-sign in.",
  },
  language: {
    title: "Wika",
    options: { system: "Wika ng phone", en: "English", fil: "Filipino" },
  },
  haptics: { title: "Vibration", description: "Mahinang vibrate sa bawat pindot" },
  sync: {
    statuses: {
      synced: "Naka-sync na lahat",
      syncing: "Nagsi-sync…",
      offline: "Offline ka",
      unauthenticated: "Nakahinto ang sync",
    },
    descriptions: {
      synced: "Naka-save sa phone na ito at sa account mo",
      syncing: "Tinitingnan kung may bago",
      offline: "Magsi-sync ang Siloy kapag online ka na ulit",
      unauthenticated: "Ilagay ang password para magpatuloy",
    },
    pendingChanges_one: "{{count}} pagbabago ang hindi pa naka-sync",
    pendingChanges_other: "{{count}} na pagbabago ang hindi pa naka-sync",
    pendingReceipts_one: "{{count}} resibo ang hindi pa na-upload",
    pendingReceipts_other: "{{count}} na resibo ang hindi pa na-upload",
    syncNow: "I-sync na",
    succeeded: "Updated na lahat",
    failed: "Hindi makapag-sync ngayon. Ligtas sa phone na ito ang mga binago mo.",
  },
  resumeSync: {
    title: "Mag-sign in ulit",
    message:
      "Natapos na ang sign-in ng phone na ito, na nangyayari kapag pinalitan ang password. Ilagay ang password ng {{email}} para makapag-sync ulit. Walang mawawala sa phone na ito.",
  },
  password: {
    title: "Palitan ang password",
    current: "Kasalukuyang password",
    new: "Bagong password",
    incorrect: "Hindi iyan ang kasalukuyang password mo.",
    unchanged: "Pumili ng password na iba sa gamit mo ngayon.",
    note: "Hihingin ng iba mong phone ang bagong password bago sila mag-sync ulit.",
    changed: "Napalitan ang password",
    resetSent: "Nagpadala kami ng reset link sa {{email}}. Tingnan ang inbox at spam mo.",
  },
  signOut: {
    label: "Mag-sign out",
    title: "Mag-sign out sa Siloy?",
    message: "Hihinto ang mga paalala sa phone na ito hanggang mag-sign in ka ulit.",
    unsyncedTitle: "Mag-sign out kahit hindi pa naka-sync?",
    unsyncedMessage:
      "{{pending}}\n\nSa phone na ito lang mananatili ang hindi pa naka-sync, at ipapadala sa susunod mong pag-sign in dito. Hihinto muna ang mga paalala.",
  },
  deletion: {
    title: "Burahin ang account",
    warningTitle: "Hindi na ito mababawi",
    warning: "Mabubura ang {{email}} at ang data nito sa Siloy at sa bawat phone na naka-sign in.",
    consequences: {
      data: {
        title: "Mabubura ang mga record mo",
        description: "Mga utang, bayarin, bayad, resibo, paalala, budget at cloud backup.",
      },
      sharing: {
        title: "Matatapos ang pag-share",
        description:
          "Mananatili ang mga bayad at resibong itinala mo sa utang ng iba, para tama ang balanse nila.",
      },
      subscription: {
        title: "Tuloy pa rin ang subscription",
        description: "Kung nagbabayad ka ng Premium, i-cancel ito sa App Store o Google Play.",
      },
    },
    exportFirst: "Mag-export muna ng kopya",
    passwordHint: "Ilagay ang password mo para makumpirmang ikaw ito.",
    submit: "Burahin ang account ko",
    confirmTitle: "Tuluyan nang burahin ang account mo?",
    confirm: "Tuluyang burahin",
    payoutOpen:
      "May payout ka pang pinoproseso. Mabubura mo ang account kapag naipadala na ito o hindi tinanggap.",
    deleted: "Nabura na ang account mo, pati ang data nito sa phone na ito.",
  },
};
