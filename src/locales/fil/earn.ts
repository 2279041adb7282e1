import type { Translation } from "@/locales/types";

export const earn: Translation<"earn"> = {
  states: {
    offline: {
      title: "Kumonekta para makita ang kita mo",
      message:
        "Kailangan ng internet sa referral at payout. Gumagana pa rin offline ang mga utang at bayarin mo.",
    },
    unauthenticated: {
      title: "Mag-sign in ulit para makita ang kita mo",
      message: "Tapos na ang session mo. Ilagay ang password mo para magpatuloy.",
      action: "Mag-sign in ulit",
    },
    failed: {
      title: "Hindi na-load ang kita mo",
      message: "Walang nawala. Pakisubukan ulit maya-maya.",
    },
  },
  code: {
    label: "Referral code mo",
    pitch:
      "Kumita ng {{amount}} kapag nag-sign up ang kaibigan mo gamit ang code mo at nagbayad ng Premium.",
    copy: "Kopyahin ang code",
    copied: "Nakopya ang code",
    share: "I-share ang code mo",
    shareText:
      "Siloy ang gamit ko sa mga utang at bayarin ko. Mag-sign up gamit ang referral code kong {{code}}. May app ka na? Buksan ang {{link}}",
    shareFailed: "Hindi ito gumana. Pakisubukan ulit.",
    showQr: "Ipakita ang QR code",
    qrTitle: "I-scan para mag-sign up",
    qrLabel: "QR code ng referral code na {{code}}",
    qrHint:
      "Kapag may Siloy na ang kaibigan mo, bubuksan ng camera niya ang sign-up na may code mo na.",
  },
  balances: {
    available: "Available",
    pending: "Pending",
    paid: "Naipadala",
    shortfall: "{{amount}} pa bago ka makapag-request ng payout",
    ready: "Puwede nang i-payout",
    open: "Parating na ang {{amount}}",
    viewPayouts: "Tingnan ang payout mo",
  },
  counts: {
    title: "Mga referral mo",
    signedUp: "Nag-sign up",
    converted: "Nag-Premium",
    pending: "Pending",
    legend: "Pending ang mga kaibigang hindi pa nagbabayad ng Premium.",
    empty: "Wala pang gumagamit ng code mo. I-share ito para makapagsimula.",
  },
  releases: {
    title: "Mga pending na komisyon",
    commissionCount_one: "{{count}} komisyon",
    commissionCount_other: "{{count}} na komisyon",
    availableOn: "Available sa {{date}}",
    held: "Sinusuri pa. Available mula {{date}} kung maaprubahan",
  },
  premium: {
    title: "Tungkol sa Premium",
    summary: "Backup araw-araw, dagdag na kulay at porma ng siloy",
  },
  terms: {
    title: "Mga tuntunin ng programa",
    notGuaranteedTitle: "Hindi garantisado ang kita",
    notGuaranteed:
      "Kikita ka lang kung magbabayad ng Premium ang mga kaibigan mo, kaya huwag itong asahan para sa mga bayarin.",
    code: "Ilalagay ng kaibigan mo ang code mo pag-sign up niya. Isang code lang bawat account, at bawal ang sarili mong code. Libre ang mag-refer.",
    commission:
      "Kikita ka ng {{amount}} nang isang beses bawat kaibigan, sa una niyang bayad ng Premium.",
    release:
      "Pending ang komisyon nang {{dayCount}} araw. Mawawala ito kung ma-refund ang kaibigan mo sa panahong iyon.",
    review:
      "Kapag lampas {{limit}} komisyon sa isang araw, susuriin muna namin ang sobra. Walang kita sa peke o inulit na account.",
    payout: "Mula {{minimum}} ang payout, paisa-isa, papunta sa mobile wallet, bangko o e-wallet.",
    deletion: "Kapag binura mo ang account mo, mawawala ang kitang hindi pa naipapadala.",
  },
  referral: {
    malformed:
      "May 8 letra at numero ang code, at walang 0, 1, I, L o O. Paki-check, o iwanang blangko.",
    applied: "Nailagay na ang referral code na {{code}}",
    refusedTitle: "Hindi nailagay ang code na {{code}}",
    accountKept: "Handa pa rin ang account mo.",
    refusals: {
      unknown_code: "Walang may-ari ng referral code na iyan.",
      own_code: "Hindi puwedeng gamitin ang sarili mong referral code.",
      already_referred: "May referral code na ang account mo.",
      previously_referred: "Nakagamit na ng referral code ang email na ito sa dating account.",
      window_closed: "Gumagana lang ang code sa loob ng 24 oras mula pag-sign up.",
      already_purchased: "Gumagana lang ang code bago ka bumili ng Premium.",
    },
  },
  payout: {
    title: "Mag-request ng payout",
    submit: "I-request ang payout",
    amount: "Halaga",
    amountHint: "{{available}} ang available. Mula {{minimum}} ang payout.",
    method: "Ipadala sa",
    suggestions: "Mga karaniwang pinipili",
    accountName: "Pangalan sa account",
    accountNameHint: "Kung paano mismo nakasulat sa account.",
    accountNumber: "Account number",
    methods: {
      mobile_wallet: {
        name: "Mobile wallet",
        provider: "Pangalan ng wallet",
        numberHint: "Ang mobile number ng wallet.",
        invalidNumber: "Maglagay ng mobile number sa Pilipinas, gaya ng 0917 123 4567.",
      },
      bank: {
        name: "Bangko",
        provider: "Pangalan ng bangko",
        numberHint: "Numero ng account, hindi ang nasa card mo.",
        invalidNumber: "Maglagay ng account number na may 6 hanggang 20 digit.",
      },
      e_wallet: {
        name: "E-wallet",
        provider: "Pangalan ng e-wallet",
        numberHint: "Ang mobile number, account number o email nito.",
        invalidNumber:
          "Maglagay ng mobile number, account number na may 6 hanggang 20 digit, o email.",
      },
    },
    confirm: {
      title: "Ipadala ang {{amount}} sa account na ito?",
      message:
        "{{providerName}}\n{{accountName}}\n{{accountNumber}}\n\nHindi na mababawi ang perang naipadala sa maling numero.",
      submit: "Oo, i-request",
    },
    requested: "Na-request na ang payout",
    lastRejected: "Hindi tinanggap ang huli mong request",
    openTitle: "Payout mo",
    openMessage:
      "Sasabihan ka namin kapag naipadala na. Puwede ka nang mag-request ulit pagkatapos.",
    offline:
      "Hindi makakonekta sa Siloy. Tingnan ang koneksyon mo at subukan ulit. Hindi madodoble ang request.",
    failed: "Hindi natuloy ang request mo. Pakisubukan ulit.",
    refusals: {
      payout_open: "May payout ka pang parating. Mag-request ulit kapag naipadala na ito.",
      below_minimum: "{{minimum}} ang pinakamababang payout. {{available}} ang available mo.",
      insufficient_balance: "Lampas iyan sa {{available}} na available mo.",
    },
  },
  history: {
    title: "Mga request mo",
    empty: "Dito lalabas ang mga payout request mo.",
    rejection: "Ibinalik sa balanse mo. Dahilan: {{reason}}",
    statuses: {
      requested: "Na-request",
      processing: "Pinoproseso",
      sent: "Naipadala",
      rejected: "Hindi tinanggap",
    },
  },
  deletion: {
    forfeited: "Mawawala ang {{amount}} na kita mo sa referral na hindi pa naipapadala.",
    unknownAmount: "Mawawala ang anumang kita mo sa referral na hindi pa naipapadala.",
    payoutOpen:
      "Pinoproseso pa ang {{amount}} na payout mo. Mabubura mo ang account kapag tapos na ito.",
  },
};
