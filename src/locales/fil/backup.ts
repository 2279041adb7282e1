import type { Translation } from "@/locales/types";

export const backup: Translation<"backup"> = {
  title: "Backup at restore",
  backUpNow: "Mag-backup ngayon",
  backedUp: "Na-save ang backup",
  hero: {
    label: "Huling cloud backup",
    none: "Wala pa",
    loading: "Tinitingnan…",
    offline: "Offline ka",
    manual: "Mag-save ng kopyang mababalikan mo kapag nagkamali.",
    automatic: "May backup ka rin gabi-gabi dahil naka-Premium ka.",
  },
  file: {
    title: "Backup file",
    export: "I-export ang file",
    exportHint: "Mga record at resibo mo sa iisang zip. Wala itong password, kaya ingatan.",
    restore: "Mag-restore mula sa file",
    restoreHint: "Pumili ng zip na in-export mula sa account na ito.",
  },
  cloud: {
    title: "Mga cloud backup",
    manual: "Manual",
    automatic: "Arawan",
    debtCount_one: "{{count}} utang o bayarin",
    debtCount_other: "{{count}} na utang o bayarin",
    restore: "I-restore",
    empty: "I-tap ang Mag-backup ngayon para sa una mong backup.",
    offline: "Kumonekta para makita ang mga cloud backup mo.",
    freeRetention:
      "Nakatabi ang {{manual}} pinakabago mong manual backup. Sa Premium, may backup araw-araw at nakatabi ang huling {{automatic}}.",
    premiumRetention:
      "Nakatabi ang huling {{automatic}} arawang backup at {{manual}} manual backup mo.",
    seePremium: "Tingnan ang Premium",
  },
  safetyCopy: {
    message: "Nasa phone na ito ang kopya ng dati mong data hanggang mag-sign out ka.",
    undo: { title: "Na-restore noong {{date}}", action: "Bawiin ang restore" },
    redo: { title: "Nabawi ang restore noong {{date}}", action: "Ibalik ang restore" },
  },
  steps: {
    syncing: "Kinukuha ang mga huling pagbabago…",
    uploading: "Sine-save ang backup mo…",
    packing: "Inihahanda ang file mo…",
    downloading: "Dina-download ang backup…",
    checking: "Sinusuri ang backup…",
    restoring: "Nire-restore…",
  },
  review: {
    restore: {
      title: "I-restore ang backup na ito?",
      message:
        "Babalik sa petsang ito ang mga record at setting mo sa lahat ng device mo. Hindi gagalawin ang mga utang na naka-share sa iyo at ang mga bayad ng iba. Puwede mo itong bawiin pagkatapos.",
      confirm: "I-restore",
    },
    undo: {
      title: "Bawiin ang restore?",
      message:
        "Babalik ang mga record at setting mo sa ayos nila bago ang restore, sa lahat ng device mo. Mawawala rin ang mga binago mo mula noon.",
      confirm: "Bawiin ang restore",
    },
    savedOn: "Na-save noong",
    counts: {
      obligations: "Utang at bayarin",
      payments: "Bayad at singil",
      receipts: "Resibo",
      reminders: "Paalala",
      budgetEntries: "Kita at gastos",
    },
    removed_one: "Maaalis ang {{count}} utang o bayaring wala sa kopyang ito",
    removed_other: "Maaalis ang {{count}} na utang o bayaring wala sa kopyang ito",
    sharesEnd: "Matatapos ang pag-share nito",
    share: "{{name}}, kay {{email}}",
    inviteAgain: "Kung magbago ang isip mo, kailangan mo silang imbitahan ulit.",
    unsynced:
      "Hindi pa tapos mag-sync ang phone na ito. Baka maiwan ang mga huling pagbabago sa iba mong device.",
  },
  results: {
    restored: "Na-restore ang backup",
    undone: "Nabawi ang restore",
    unchanged: "Tugma na ang lahat sa backup na ito",
    withoutReceipts_one: "Na-restore, maliban sa {{count}} litrato ng resibong hindi na-upload",
    withoutReceipts_other:
      "Na-restore, maliban sa {{count}} na litrato ng resibong hindi na-upload",
  },
  partialExport: {
    title_one: "I-export kahit wala ang {{count}} litrato ng resibo?",
    title_other: "I-export kahit wala ang {{count}} na litrato ng resibo?",
    message:
      "May mga litratong wala sa phone na ito at hindi ma-download. Kasama sa file ang lahat ng iba pa.",
    confirm: "I-export pa rin",
  },
  failures: {
    backup: "Hindi na-save ang backup mo",
    export: "Hindi na-export ang file mo",
    restore: "Hindi ma-restore ang backup na ito",
  },
  causes: {
    unreadable_archive:
      "Hindi ma-unzip ang file. Tiyaking buo ang zip, walang password, at may space pa ang phone mo.",
    not_a_backup: "Hindi ito backup ng Siloy. Pumili ng zip na gawa ng I-export ang file.",
    corrupt: "Sira ito, kulang, o binago matapos i-save. Sumubok ng ibang backup.",
    other_user: "Sa ibang account ito. Mag-sign in sa account na iyon para ma-restore ito.",
    newer_format: "Gawa ito ng mas bagong bersyon ng Siloy. I-update ang app at subukan ulit.",
    expired: "Napalitan na ito ng mas bagong backup. Hilahin pababa para i-refresh ang listahan.",
    pull_incomplete:
      "Hindi pa tapos ma-download ang account mo sa phone na ito. Kumonekta sa internet at subukan ulit.",
    offline: "Hindi makakonekta ang Siloy sa cloud. Tingnan ang koneksyon mo at subukan ulit.",
    receipts_offline:
      "May mga litrato ng resibo na kailangang i-download. Kumonekta sa internet at subukan ulit.",
    backupJsonBytes: "Lampas sa limit na {{limit}} ang mga record nito.",
    backupUnpackedBytes: "Kasama ang mga resibo, lampas ito sa limit na {{limit}} kapag na-unzip.",
    obligationCount: "Lampas ito sa limit na {{limit}} utang at bayarin.",
    ledgerRowCount: "Lampas ito sa limit na {{limit}} bayad at singil.",
  },
};
