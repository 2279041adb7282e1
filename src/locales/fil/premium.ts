import type { Translation } from "@/locales/types";

export const premium: Translation<"premium"> = {
  title: "Siloy Premium",
  pitch: {
    heading: "Para mas panatag ka",
    message:
      "Laging libre ang mga utang, paalala, pag-share at budget. May kaunting dagdag ang Premium.",
  },
  subscribed: {
    heading: "Naka-Premium ka",
    since: "Mula {{date}}. Salamat sa suporta mo sa Siloy!",
    manageTitle: "Subscription mo",
    renewal: "Kusa itong nagre-renew maliban kung na-cancel mo na.",
    lapse: "Kapag natapos ang Premium, hindi buburahin ang mga backup mo.",
  },
  benefits: {
    title: "Ang makukuha mo",
    backups: {
      title: "Kusang backup araw-araw",
      description: "Nakatabi sa cloud ang huling 30. Sa libreng account, 3 manual na backup.",
    },
    accents: { title: "Dagdag na kulay", description: "Rose, bronze at graphite na accent." },
    outfits: { title: "Porma para sa siloy mo", description: "Salakot, sampaguita o shades." },
  },
  price: { month: "{{price}} kada buwan", year: "{{price}} kada taon" },
  renewal: {
    month: "Kusang nagre-renew buwan-buwan, at sinisingil sa app store account mo.",
    year: "Kusang nagre-renew taon-taon, at sinisingil sa app store account mo.",
  },
  cancellation:
    "Puwedeng i-cancel anumang oras sa subscription settings ng store, basta 24 oras bago mag-renew.",
  subscribe: "Mag-subscribe",
  restore: "I-restore ang mga binili",
  unavailable: {
    title: "Hindi available ang subscription",
    message:
      "Hindi mabibili ang Premium sa phone na ito sa ngayon. Gumagana pa rin ang lahat ng iba pa sa Siloy.",
  },
  offerFailed: "Hindi makakonekta sa store para makuha ang presyo. Tingnan ang koneksyon mo.",
  outcomes: {
    subscribed: "Naka-on na ang Premium. Salamat!",
    cancelled: "Na-cancel ang pagbili. Hindi ka siningil.",
    failed: "Hindi natuloy ang pagbili. Subukan ulit, o i-restore ang mga binili kung nasingil ka.",
    unverified:
      "Kinukumpirma pa namin ang binili mo. Kusa itong matatapos kapag online ka na, kaya huwag nang magbayad ulit.",
    not_subscribed: "Walang aktibong subscription ang store account na ito.",
    restore_failed: "Hindi ma-check ang mga binili mo. Tingnan ang koneksyon mo at subukan ulit.",
    invalid_receipt:
      "Hindi kinumpirma ng store ang pagbiling ito. Kung nasingil ka, humingi ng refund sa store.",
    receipt_claimed:
      "Sa ibang Siloy account ang subscription na ito. Doon mag-sign in para magamit ito.",
  },
};
